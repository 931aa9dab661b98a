import { View } from 'react-native';
import { useApp, useWords } from '../hooks/app_context';
import Button from './button';
import ButtonRow from './button_row';
import Field from './field';

/** A box for armored text, with a Paste button that fills and submits it, beside `children`. */
export default function PasteField({ action, onChangeText, onPaste, children, ...props }) {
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
            <ButtonRow>
                <Button
                    grow
                    kind="quiet"
                    icon="content-paste"
                    label={t('common.paste')}
                    onPress={() => action.run(paste, 'paste')}
                />
                {children}
            </ButtonRow>
        </View>
    );
}
