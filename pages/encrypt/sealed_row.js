import { View } from 'react-native';
import IconButton from '../../components/controls/icon_button';
import { useApp, useVault, useWords } from '../../components/hooks/app_context';
import FileName from '../../components/display/file_name';
import Label from '../../components/display/label';
import Note from '../../components/display/note';
import WhereItWent from '../job/where_it_went';

const Detail = ({ children }) => (
    <Label kind="small" tone="hint">
        {children}
    </Label>
);

/** One encrypted file: a numbered part, or a file under its own name. A lone one needs no buttons. */
export default function SealedRow({ output, action, alone }) {
    const { sending } = useApp();
    const { t, size } = useWords();
    const { shareRealNames } = useVault('preferences');
    const { id, hiddenName, itemCount, numbering, status } = output;
    const name = numbering
        ? t(numbering.total ? 'parts.nameOf' : 'parts.name', numbering)
        : output.name;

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
            {!numbering && <FileName kind="strong" name={name} />}
            <View className="flex-row items-center">
                <View className="flex-1 gap-1">
                    {numbering ? (
                        <Label kind="strong">{`${name} · ${size(output.size)}`}</Label>
                    ) : (
                        <Detail>{`${t('common.items', { count: itemCount })} · ${size(output.size)}`}</Detail>
                    )}
                    {!numbering && !shareRealNames && (
                        <Detail>{t('result.sharedAs', { name: hiddenName })}</Detail>
                    )}
                    {status === 'lost' ? (
                        <Note icon="alert-outline" tone="error">
                            {t('restart.lost')}
                        </Note>
                    ) : (
                        <WhereItWent output={output} otherwise={t('result.notSent')} />
                    )}
                </View>
                {!alone && status === 'ready' && (
                    <View className="-mr-2 flex-row">
                        {exit('share', 'share-variant', 'result.shareOne')}
                        {exit('files', 'tray-arrow-down', 'result.saveOne')}
                    </View>
                )}
            </View>
        </View>
    );
}
