import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

/**
 * Stands between a screen and every way back from it. `questionFor(move)` returns what to ask
 * first, if anything. `onLeave(move)` runs when the user goes, and returns false to keep the screen.
 * Only the app itself resets the stack, to show other work, so that asks nothing and calls
 * `onSetAside` instead.
 *
 * Returns the open `question`, and its two answers: `stay` and `leave`.
 */
export default function useLeaveGuard({ questionFor, onLeave, onSetAside }) {
    const navigation = useNavigation();
    const [held, setHeld] = useState(null);

    function leave(move) {
        setHeld(null);
        if (onLeave(move) !== false) navigation.dispatch(move);
    }

    usePreventRemove(true, ({ data: { action: move } }) => {
        if (move.type === 'RESET') {
            onSetAside?.();
            navigation.dispatch(move);
            return;
        }
        const question = questionFor(move);
        if (question) setHeld({ question, move });
        else leave(move);
    });

    return { question: held?.question, stay: () => setHeld(null), leave: () => leave(held.move) };
}
