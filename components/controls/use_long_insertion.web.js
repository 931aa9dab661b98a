import { useEffect, useEffectEvent, useRef } from 'react';

// A browser takes seconds to insert a megabyte, and longer for each line in it.
const LONG = 2000;

/**
 * A ref for a text input. A long paste or drop is kept from it, and `onText` is given the text that
 * the input would have held.
 */
export default function useLongInsertion(onText) {
    const ref = useRef(null);

    const intercept = useEffectEvent((event) => {
        if (!(event.data?.length > LONG)) return;
        event.preventDefault();
        const { value, selectionStart, selectionEnd } = event.target;
        onText(value.slice(0, selectionStart) + event.data + value.slice(selectionEnd));
    });

    useEffect(() => {
        const input = ref.current;
        input.addEventListener('beforeinput', intercept);
        return () => input.removeEventListener('beforeinput', intercept);
    }, []);

    return ref;
}
