import { View } from 'react-native';
import { CodedError, MAX_ARMOR_LENGTH } from '../../core/index.js';
import { useApp, useWords } from '../hooks/app_context';
import Button from './button';
import ButtonRow from './button_row';
import TextBox from './text_box';

const LONGEST_DRAWN = 8000;
const START_DRAWN = 400;

/**
 * The box for a `reading`'s text, with a Paste button that fills and opens it, beside `children`.
 * Of a long text it draws only the start, which can be cleared but not edited.
 */
export default function PasteField({ reading, action, children, ...props }) {
    const { clipboard } = useApp();
    const { t } = useWords();
    const isLong = reading.typed.length > LONGEST_DRAWN;

    function change(text) {
        action.clear();
        reading.setTyped(text);
    }

    async function paste() {
        const text = await clipboard.paste();
        if (!text.trim()) throw new CodedError('clipboard_empty');
        reading.setTyped(text);
        await reading.open(text);
    }

    return (
        <View className="gap-2">
            <TextBox
                autoCapitalize="none"
                limit={MAX_ARMOR_LENGTH}
                value={isLong ? `${reading.typed.slice(0, START_DRAWN)}…` : reading.typed}
                readOnly={isLong}
                hint={isLong && t('text.onlyStart')}
                onChangeText={change}
                {...props}
            />
            <ButtonRow>
                <Button
                    kind="quiet"
                    icon="content-paste"
                    label={t('common.paste')}
                    onPress={() => action.run(paste, 'paste')}
                />
                {isLong && (
                    <Button kind="quiet" label={t('common.clear')} onPress={() => change('')} />
                )}
                {children}
            </ButtonRow>
        </View>
    );
}
