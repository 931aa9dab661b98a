import { View } from 'react-native';
import { CodedError, MAX_ARMOR_LENGTH } from '../../core/index.js';
import { useApp, useWords } from '../hooks/app_context';
import Button from './button';
import ButtonRow from './button_row';
import TextBox from './text_box';

const LONGEST_DRAWN = 8000;
const START_DRAWN = 400;

/**
 * A box for armored text, with a Paste button that fills and submits it, beside `children`. Of a
 * long text it draws only the start, which can be cleared but not edited.
 */
export default function PasteField({ action, value, onChangeText, onPaste, children, ...props }) {
    const { clipboard } = useApp();
    const { t } = useWords();
    const isLong = value.length > LONGEST_DRAWN;

    function change(text) {
        action.clear();
        onChangeText(text);
    }

    async function paste() {
        const text = await clipboard.paste();
        if (!text.trim()) throw new CodedError('clipboard_empty');
        onChangeText(text);
        await onPaste(text);
    }

    return (
        <View className="gap-2">
            <TextBox
                autoCapitalize="none"
                limit={MAX_ARMOR_LENGTH}
                value={isLong ? `${value.slice(0, START_DRAWN)}…` : value}
                readOnly={isLong}
                hint={isLong && t('text.onlyStart')}
                onChangeText={change}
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
                {isLong && (
                    <Button
                        grow
                        kind="quiet"
                        label={t('common.clear')}
                        onPress={() => change('')}
                    />
                )}
                {children}
            </ButtonRow>
        </View>
    );
}
