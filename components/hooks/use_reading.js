import { useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useApp } from './app_context';

/**
 * This screen's reading, for 'card' or 'message': of the arrival that it was opened for, or of what
 * it is given. `typed` is the text in its field, and `pending` says that an arrival is being read.
 */
export default function useReading(type) {
    const { reading } = useApp();
    const { key, params } = useRoute();
    const id = params?.arrivalId ?? key;
    const state = useStore(reading.store, (readings) => readings[id]);
    const [typed, setTyped] = useState(state?.text ?? '');

    useEffect(() => () => reading.close(key), [reading, key]);

    const hasOutcome = state && (state.found || state.error || !state.busy);
    return {
        ...state,
        typed,
        pending: id !== key && !hasOutcome,
        open: (text) => reading.open(id, type, text),
        reset: () => reading.reset(id),
        passOn: () => reading.passOn(id),
        setTyped(text) {
            setTyped(text);
            reading.reset(id);
        },
    };
}
