import { useEffect, useEffectEvent, useState } from 'react';

/**
 * Escape closes the viewer, and the arrow keys step through it. Its `frame` has the keyboard's
 * focus while it is open, and the control that opened it gets the focus back.
 */
export default function useViewerKeys({ frame, onClose, onStep }) {
    const [opener] = useState(() => document.activeElement);

    const onKey = useEffectEvent(({ key }) => {
        if (!frame.current.checkVisibility()) return;
        if (key === 'Escape') onClose();
        if (key === 'ArrowLeft') onStep(-1);
        if (key === 'ArrowRight') onStep(1);
    });

    useEffect(() => {
        const listener = (event) => onKey(event);
        frame.current.focus();
        document.addEventListener('keydown', listener);
        return () => {
            document.removeEventListener('keydown', listener);
            opener?.focus({ preventScroll: true });
        };
    }, [frame, opener]);
}
