import { useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useWords } from '../hooks/app_context';
import Label, { Hint } from './label';
import { RevealContext } from './scroller';

// A thread usually holds the user's own messages too, so these are not shown as a fault.
const ORDINARY = ['message_not_for_you', 'none_for_you'];

/** An error's words and what to do next. It is announced and scrolled into view unless `inList`. */
export default function ErrorText({ error, inList }) {
    const words = useWords();
    const reveal = useContext(RevealContext);
    const view = useRef(null);
    const { message, advice } = error ? words.error(error) : {};

    useEffect(() => {
        if (message && !inList) AccessibilityInfo.announceForAccessibility(message);
    }, [message, inList]);

    useEffect(() => {
        if (error && !inList) reveal(view.current);
    }, [error, inList, reveal]);

    if (!error) return null;
    return (
        <View ref={view} collapsable={false} role={inList ? undefined : 'alert'} className="gap-1">
            <Label tone={ORDINARY.includes(error.code) ? 'ink' : 'error'}>{message}</Label>
            {advice && <Hint>{advice}</Hint>}
        </View>
    );
}
