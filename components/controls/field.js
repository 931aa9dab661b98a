import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useColors } from '../../theme/palette';
import { useWords } from '../hooks/app_context';
import ErrorText from '../layout/error_text';
import IconButton from './icon_button';
import Label from '../layout/label';

/** Nothing typed here is offered to the keyboard's dictionary or a spell checker. */
export default function Field({ label, hint, error, secret, multiline, onCard, ...props }) {
    const { t } = useWords();
    const colors = useColors();
    const [revealed, setRevealed] = useState(false);
    const fill = onCard ? 'bg-page' : 'bg-card';
    const border = error ? 'border-error' : 'border-line';

    return (
        <View className="gap-2">
            <Label kind="strong">{label}</Label>
            <View className={`flex-row items-center rounded-[14px] border ${fill} ${border}`}>
                <TextInput
                    aria-label={label}
                    autoCapitalize={secret ? 'none' : 'sentences'}
                    autoComplete="off"
                    autoCorrect={false}
                    spellCheck={false}
                    secureTextEntry={secret && !revealed}
                    multiline={multiline}
                    textAlignVertical={multiline ? 'top' : 'center'}
                    placeholderTextColor={colors.hint}
                    className={`min-w-0 flex-1 rounded-[14px] px-4 py-3 text-[16px] text-ink ${
                        multiline ? 'h-40' : 'min-h-[48px]'
                    }`}
                    {...props}
                />
                {secret && (
                    <IconButton
                        icon={revealed ? 'eye-off-outline' : 'eye-outline'}
                        tone="hint"
                        label={t(revealed ? 'password.hide' : 'password.show')}
                        onPress={() => setRevealed(!revealed)}
                    />
                )}
            </View>
            {hint && !error && (
                <Label kind="small" tone="hint">
                    {hint}
                </Label>
            )}
            <ErrorText error={error} />
        </View>
    );
}
