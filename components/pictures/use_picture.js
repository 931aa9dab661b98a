import { useEffect, useEffectEvent } from 'react';
import { CodedError } from '../../core/index.js';
import { useApp } from '../hooks/app_context';

/** Any other error becomes 'preview_failed'. A read fault is reported by the encrypt or the save. */
export const previewError = (error) =>
    error?.code?.startsWith?.('preview_') ? error : new CodedError('preview_failed');

/**
 * Once `item` is `wanted`, has it checked and queued by `previews.drawPicture`, and then calls
 * `draw(picture, signal)`, which must settle when decoding ends. Failures go to `onError`.
 */
export default function usePicture({ item, large, onError }, draw, wanted = true) {
    const { previews } = useApp();

    const start = useEffectEvent((signal) =>
        previews.drawPicture(item, { large, signal }, (picture) => draw(picture, signal)),
    );
    const report = useEffectEvent((error) => onError(previewError(error)));

    useEffect(() => {
        if (!wanted) return undefined;
        const stop = new AbortController();
        start(stop.signal).catch((error) => stop.signal.aborted || report(error));
        return () => stop.abort();
    }, [wanted]);
}

/** A picture's React key. It stays the same for a file, however often its item is rebuilt. */
export const pictureKey = ({ key, uri, id, name }) => key ?? uri ?? id ?? name;
