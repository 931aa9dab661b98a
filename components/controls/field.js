import { useState } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { useColors } from '../../theme/palette';
import { useWords } from '../hooks/app_context';
import ErrorText from '../display/error_text';
import IconButton from './icon_button';
import Label, { Hint } from '../display/label';

// Only in a secure input does a phone's keyboard leave quotes and dashes as they are typed, and
// learn nothing. So there a revealed password is shown under its dots.
const STAYS_SECURE = Platform.OS !== 'web';

/** Far more than any name or search, and little enough to draw at once when pasted. */
export const LONGEST_LINE = 1000;

/**
 * Nothing typed here is offered to the keyboard's dictionary or a spell checker. `secret` is
 * 'current' or 'new', which tells a password manager whether to fill one in or to make one.
 */
export default function Field({ label, hint, error, secret, multiline, onCard, ...props }) {
    const { t } = useWords();
    const colors = useColors();
    const [revealed, setRevealed] = useState(false);
    const fill = onCard ? 'bg-page' : 'bg-field';
    const password = secret === 'new' ? 'new-password' : 'current-password';
    const border = error ? 'border-error' : 'border-line web:focus-within:border-accent';

    return (
        <View className="gap-2">
            <Label kind="strong">{label}</Label>
            <View className={`flex-row items-center rounded-[14px] border ${fill} ${border}`}>
                <TextInput
                    aria-label={label}
                    autoCapitalize={secret ? 'none' : 'sentences'}
                    autoComplete={secret ? password : 'off'}
                    autoCorrect={false}
                    spellCheck={false}
                    secureTextEntry={Boolean(secret) && (STAYS_SECURE || !revealed)}
                    multiline={multiline}
                    maxLength={secret || multiline ? undefined : LONGEST_LINE}
                    textAlignVertical={multiline ? 'top' : 'center'}
                    placeholderTextColor={colors.hint}
                    className={`min-w-0 flex-1 rounded-[14px] px-4 py-3 text-[16px] text-ink web:outline-none ${
                        multiline ? 'h-40' : 'min-h-[48px]'
                    }`}
                    {...props}
                />
                {secret && (
                    <IconButton
                        repeatable
                        icon={revealed ? 'eye-off-outline' : 'eye-outline'}
                        tone="hint"
                        label={t(revealed ? 'password.hide' : 'password.show')}
                        onPress={() => setRevealed(!revealed)}
                    />
                )}
            </View>
            {revealed && STAYS_SECURE && Boolean(props.value) && (
                <Label mono className="px-4">
                    {props.value}
                </Label>
            )}
            {hint && !error && <Hint>{hint}</Hint>}
            <ErrorText error={error} />
        </View>
    );
}
