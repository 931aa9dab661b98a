import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Android's Back closes the viewer, and not the screen under it. */
export default function useViewerKeys({ onClose }) {
    const isFocused = useIsFocused();
    const close = useEffectEvent(onClose);

    useEffect(() => {
        if (!isFocused) return undefined;
        const back = BackHandler.addEventListener('hardwareBackPress', () => {
            close();
            return true;
        });
        return () => back.remove();
    }, [isFocused]);
}
