import { View } from 'react-native';
import { useStore } from 'zustand';
import IconButton from '../../components/controls/icon_button';
import ToggleRow from '../../components/controls/toggle_row';
import { useApp, useVault, useWords } from '../../components/hooks/app_context';
import useAction from '../../components/hooks/use_action';
import FileName from '../../components/layout/file_name';
import Label from '../../components/layout/label';
import Note from '../../components/layout/note';
import Section from '../../components/layout/section';
import { CAPS } from '../../services/jobs/run/packing.js';
import Marks from '../job/marks';
import Outcome from '../job/outcome';
import SealedSummary from './sealed_summary';

function SealedRow({ output, cap, action, alone }) {
    const { sending } = useApp();
    const { t, size } = useWords();
    const { shareRealNames } = useVault('preferences');
    const { id, name, hiddenName, inputIds, status } = output;

    const exit = (way, icon, words) => (
        <IconButton
            icon={icon}
            tone="accent"
            label={t(words, { name })}
            onPress={() =>
                action.run(() => sending.send(way, { id, title: t('common.share') }), 'one')
            }
        />
    );

    return (
        <View testID="sealed" className="grow gap-1 rounded-xl bg-card px-4 py-3">
            <FileName kind="strong" name={name} />
            <View className="flex-row items-center">
                <View className="flex-1 gap-1">
                    <Label kind="small" tone="hint">
                        {`${t('common.items', { count: inputIds.length })} · ${size(output.size)}`}
                    </Label>
                    {!shareRealNames && (
                        <Label kind="small" tone="hint">
                            {t('result.sharedAs', { name: hiddenName })}
                        </Label>
                    )}
                    <Marks output={output} otherwise={t('result.notSent')} />
                </View>
                {!alone && status === 'ready' && (
                    <View className="-mr-2 flex-row">
                        {exit('share', 'share-variant', 'result.shareOne')}
                        {exit('files', 'tray-arrow-down', 'result.saveOne')}
                    </View>
                )}
            </View>
            {output.size > cap && (
                <Note icon="alert-outline" tone="error">
                    {t('result.overCap', { size: size(cap) })}
                </Note>
            )}
        </View>
    );
}

function NameSwitch({ action }) {
    const { vault } = useApp();
    const { t } = useWords();
    const { shareRealNames } = useVault('preferences');
    return (
        <Section>
            <ToggleRow
                label={t('result.realNames')}
                value={shareRealNames}
                onChange={(on) => action.run(() => vault.prefer({ shareRealNames: on }), 'names')}
            />
            <Label kind="small" tone="hint">
                {t('result.realNamesDetail')}
            </Label>
        </Section>
    );
}

export default function EncryptResult() {
    const { t } = useWords();
    const action = useAction();
    const state = useStore(useApp().job.store);
    const { outputs, sendAs } = state;

    const renderRow = (output) => (
        <SealedRow
            output={output}
            cap={CAPS[sendAs]}
            action={action}
            alone={outputs.length === 1}
        />
    );

    return (
        <Outcome
            title={t(outputs.length ? 'result.encrypted' : 'result.notEncrypted')}
            state={state}
            action={action}
            summary={<SealedSummary {...state} />}
            groups={[{ key: 'sealed', rows: outputs, renderRow }]}
        >
            {outputs.length > 0 && <NameSwitch action={action} />}
        </Outcome>
    );
}
