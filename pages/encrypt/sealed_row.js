import { View } from 'react-native';
import { useStore } from 'zustand';
import IconButton from '../../components/controls/icon_button';
import FileName from '../../components/display/file_name';
import Label, { Hint } from '../../components/display/label';
import { Warning } from '../../components/display/note';
import { useApp, useVault, useWords } from '../../components/hooks/app_context';
import { WAYS } from '../../components/results/exits';
import WhereItWent from '../../components/results/where_it_went';
import { isInParts } from '../../services/sending/outbox.js';

/** One of an entry's files: a numbered part, or a file under its own name. A lone one needs no buttons. */
export default function SealedRow({ entry, file, number, onSend }) {
    const { t, size } = useWords();
    const { shareRealNames } = useVault('preferences');
    const { slot, hiddenName, marks, isLost } = file;
    const isUnconfirmed = useStore(useApp().result.store, ({ unconfirmed }) =>
        unconfirmed.has(slot),
    );
    const total = entry.files.length;
    const isPart = isInParts(entry);
    const name = isPart ? t('parts.nameOf', { number, total }) : (file.name ?? hiddenName);
    const hidesName = file.name && !shareRealNames;
    const sharedAs = isPart ? hiddenName : hidesName && t('result.sharedAs', { name: hiddenName });

    const exit = (way, words) => (
        <IconButton
            icon={WAYS[way].icon}
            tone="accent"
            label={t(words, { name })}
            onPress={() => onSend(way, slot)}
        />
    );

    return (
        <View testID="sealed" className="grow gap-1 rounded-xl bg-card px-4 py-3">
            {!isPart && <FileName kind="strong" name={name} />}
            <View className="flex-row items-center">
                <View className="flex-1 gap-1">
                    {isPart ? (
                        <Label kind="strong">{`${name} · ${size(file.size)}`}</Label>
                    ) : (
                        <Hint>{size(file.size)}</Hint>
                    )}
                    {sharedAs && <Hint>{sharedAs}</Hint>}
                    <WhereItWent
                        marks={marks}
                        isUnconfirmed={isUnconfirmed}
                        otherwise={!entry.isUnreadable && t('result.notSent')}
                    />
                    {isLost && <Warning>{t('errors.file_lost')}</Warning>}
                </View>
                {total > 1 && !isLost && (
                    <View className="-mr-2 flex-row">
                        {exit('share', 'result.shareOne')}
                        {exit('files', 'result.saveOne')}
                    </View>
                )}
            </View>
        </View>
    );
}
