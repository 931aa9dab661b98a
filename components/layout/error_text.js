import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useWords } from '../hooks/app_context';
import Label from './label';

/** An error's translated words and what to do next. `inList` keeps it from being announced. */
export default function ErrorText({ error, inList }) {
    const words = useWords();
    const { message, advice } = error ? words.error(error) : {};

    useEffect(() => {
        if (message && !inList) AccessibilityInfo.announceForAccessibility(message);
    }, [message, inList]);

    if (!error) return null;
    return (
        <View role={inList ? undefined : 'alert'} className="gap-1">
            <Label tone="error">{message}</Label>
            {advice && (
                <Label kind="small" tone="hint">
                    {advice}
                </Label>
            )}
        </View>
    );
}
