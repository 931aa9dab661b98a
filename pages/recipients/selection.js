import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import IconButton from '../../components/controls/icon_button';
import Touchable from '../../components/controls/touchable';
import { useApp, useWords } from '../../components/hooks/app_context';
import useAction from '../../components/hooks/use_action';
import ErrorText from '../../components/display/error_text';
import FileName from '../../components/display/file_name';
import Icon from '../../components/display/icon';
import Label from '../../components/display/label';
import Thumbnail from '../../components/pictures/thumbnail';
import { totalSize } from '../../services/lists.js';
import SelectionNotes from './selection_notes';

export function summaryOf(inputs, { t, size }) {
    const count = t('common.items', { count: inputs.length });
    const known = inputs.filter((input) => input.size !== null);
    if (!known.length) return count;
    const total = size(totalSize(known)).replace(' ', '\u00a0');
    return `${count} · ${known.length < inputs.length ? t('selection.atLeast', { size: total }) : total}`;
}

function Summary({ usable, first, onPress }) {
    const { t, size } = useWords();
    const summary = summaryOf(usable, { t, size });
    const only = usable.length === 1 && usable[0].name;
    if (!onPress) return <Label kind="heading">{summary}</Label>;
    return (
        <Touchable
            accessibilityRole="button"
            aria-label={[t('selection.title'), summary, only].filter(Boolean).join(', ')}
            onPress={onPress}
            className="min-h-[48px] flex-row items-center gap-2 py-1"
        >
            <View className="overflow-hidden rounded-md">
                <Thumbnail item={first.item} size={36} />
            </View>
            <View className="shrink">
                <Label kind="strong">{summary}</Label>
                {only && <FileName kind="small" tone="hint" name={only} />}
            </View>
            <Icon name="chevron-down" size={18} tone="hint" />
        </Touchable>
    );
}

/** What is about to be encrypted, in one line. `onOpen` lists the items where they are not in view. */
export default function Selection({ usable, skipped, onOpen }) {
    const { intake } = useApp();
    const { t } = useWords();
    const navigation = useNavigation();
    const action = useAction();

    return (
        <>
            <View className="min-h-[48px] flex-row items-center">
                <View className="flex-1 pl-3">
                    <Summary usable={usable} first={usable[0] ?? skipped[0]} onPress={onOpen} />
                </View>
                <IconButton
                    icon="file-plus-outline"
                    tone="accent"
                    label={t('selection.addFiles')}
                    onPress={() => action.run(() => intake.pickFiles('encrypt'))}
                />
                <IconButton
                    icon="image-plus-outline"
                    tone="accent"
                    label={t('selection.addPhotos')}
                    onPress={() => navigation.navigate('PhotoGrid')}
                />
            </View>
            <SelectionNotes usable={usable} skipped={skipped} />
            {action.error && (
                <View className="px-3 pb-2">
                    <ErrorText error={action.error} />
                </View>
            )}
        </>
    );
}
