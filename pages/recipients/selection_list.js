import { memo } from 'react';
import { FlatList, View } from 'react-native';
import IconButton from '../../components/controls/icon_button';
import FileName from '../../components/display/file_name';
import Label from '../../components/display/label';
import { useApp, useWords } from '../../components/hooks/app_context';
import Thumbnail from '../../components/pictures/thumbnail';

const InputRow = memo(function InputRow({ input: { id, name, size, item, error } }) {
    const { selection } = useApp();
    const words = useWords();
    const detail = error
        ? `${words.t('selection.skipped')} · ${words.error(error).message}`
        : size !== null && words.size(size);
    return (
        <View className="flex-row items-center gap-3 py-1">
            <View className="overflow-hidden rounded-lg">
                <Thumbnail item={item} size={48} />
            </View>
            <View className="flex-1">
                <FileName name={name} />
                {detail && (
                    <Label kind="small" tone={error ? 'error' : 'hint'}>
                        {detail}
                    </Label>
                )}
            </View>
            <IconButton
                icon="close"
                tone="hint"
                label={words.t('selection.remove', { name })}
                onPress={() => selection.remove([id])}
            />
        </View>
    );
});

/** A selection's inputs, each of which can be taken out. */
export default function SelectionList({ inputs, header }) {
    return (
        <FlatList
            data={inputs}
            windowSize={3}
            keyboardShouldPersistTaps="handled"
            ListHeaderComponent={header && <View className="pb-2">{header}</View>}
            renderItem={({ item }) => <InputRow input={item} />}
        />
    );
}
