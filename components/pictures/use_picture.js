import { useEffect, useEffectEvent } from 'react';
import { CodedError } from '../../core/index.js';
import { useApp } from '../hooks/app_context';

/** Whatever else went wrong, the file's own troubles are told where it is encrypted or saved. */
export const previewError = (error) =>
    error?.code?.startsWith?.('preview_') ? error : new CodedError('preview_failed');

/**
 * Takes `item` through the gate for pictures, once it is `wanted`. `draw(picture, signal)` holds
 * its turn until it settles. A refusal or a failure goes to `onError`.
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

/** The same for the same file, however often its item is rebuilt. A picture's React key. */
export const pictureKey = ({ key, uri, id, name }) => key ?? uri ?? id ?? name;
