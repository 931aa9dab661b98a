import { View } from 'react-native';
import { useApp, useWords } from './app_context';
import Button from './button';
import Field from './field';

/** A box for armored text, with a Paste button that fills it and submits it. */
export default function PasteField({ action, onChangeText, onPaste, ...props }) {
    const { clipboard } = useApp();
    const { t } = useWords();

    async function paste() {
        const text = await clipboard.paste();
        onChangeText(text);
        await onPaste(text);
    }

    return (
        <View className="gap-2">
            <Field
                multiline
                autoCapitalize="none"
                error={action.error}
                onChangeText={(text) => {
                    onChangeText(text);
                    action.clear();
                }}
                {...props}
            />
            <Button
                kind="quiet"
                icon="content-paste"
                label={t('common.paste')}
                onPress={() => action.run(paste, 'paste')}
            />
        </View>
    );
}
