import { View } from 'react-native';
import { useStore } from 'zustand';
import { useApp, useWords } from '../../components/hooks/app_context';
import IconButton from '../../components/controls/icon_button';
import Label from '../../components/layout/label';
import Note from '../../components/layout/note';
import useAction from '../../components/hooks/use_action';
import Outcome, { sentAs } from '../job/outcome';

function SealedRow({ entry, action, alone }) {
    const { exports } = useApp();
    const { t, size } = useWords();
    const { name } = entry.result;
    return (
        <View className="min-h-[64px] flex-row items-center rounded-xl bg-card py-2 pl-4 pr-2">
            <View className="flex-1 gap-0.5">
                <Label kind="strong">{name}</Label>
                <Label kind="small" tone="hint">
                    {[size(entry.result.size), ...sentAs(entry, t)].join(' · ')}
                </Label>
            </View>
            {!alone && entry.output && (
                <>
                    <IconButton
                        icon="share-variant"
                        tone="accent"
                        label={t('result.shareOne', { name })}
                        onPress={() =>
                            action.run(() => exports.share([entry], t('common.share')), 'one')
                        }
                    />
                    <IconButton
                        icon="tray-arrow-down"
                        tone="accent"
                        label={t('result.saveOne', { name })}
                        onPress={() => action.run(() => exports.saveToFiles([entry]), 'one')}
                    />
                </>
            )}
        </View>
    );
}

export default function EncryptResult() {
    const { job } = useApp();
    const { t } = useWords();
    const action = useAction();
    const { entries, sentTo: audience } = useStore(job.store);
    const done = entries.filter(({ result }) => result).length;
    if (!audience) return null;

    return (
        <Outcome
            title={t(done ? 'result.encrypted' : 'result.notEncrypted')}
            action={action}
            renderResult={(entry) => <SealedRow entry={entry} action={action} alone={done === 1} />}
        >
            <Label kind="strong">
                {t('result.for', { names: audience.recipients.map(({ name }) => name).join(', ') })}
            </Label>
            {done > 0 && <Note>{t('result.nameVisible')}</Note>}
        </Outcome>
    );
}
