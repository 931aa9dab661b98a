import { useEffect, useEffectEvent } from 'react';
import { CodedError } from '../../core/index.js';
import { useApp } from '../hooks/app_context';

/** Whatever else went wrong, the file's own troubles are told where it is encrypted or saved. */
export const previewError = (error) =>
    error?.code?.startsWith?.('preview_') ? error : new CodedError('preview_failed');

/**
 * Takes `item` through the gate for pictures, once it is `wanted`. `draw(picture, signal)` resolves
 * to the upright `{ width, height }`, and `onOutcome` hears `{ shape }` or `{ error }`.
 */
export default function usePicture({ item, large, onOutcome }, draw, wanted = true) {
    const { previews } = useApp();

    const start = useEffectEvent((signal) =>
        previews.drawPicture(item, { large, signal }, (picture) => draw(picture, signal)),
    );
    const report = useEffectEvent((outcome) => onOutcome(outcome));

    useEffect(() => {
        if (!wanted) return undefined;
        const stop = new AbortController();
        start(stop.signal)
            .then(
                (shape) => ({ shape }),
                (error) => ({ error: previewError(error) }),
            )
            .then((outcome) => stop.signal.aborted || report(outcome));
        return () => stop.abort();
    }, [wanted]);
}

/** The same for the same file, however often its item is rebuilt. A picture's React key. */
export const pictureKey = ({ key, uri, id, name }) => key ?? uri ?? id ?? name;
