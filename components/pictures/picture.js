import { useState } from 'react';
import { Image } from 'react-native';
import usePicture, { previewError } from './use_picture';

// Android loads nothing for a view that a list has clipped, and drops a load when it clips one,
// with no event either way. So a picture gives up its turn after these times.
const START_PATIENCE_MS = 250;
const LOAD_PATIENCE_MS = 5000;

// Android resizes to at most 2,048 pixels a side, so a close-up is not resized, up to this size.
// That takes 80 MB, and Android draws no bitmap over 100 MB.
const MAX_WHOLE_PIXELS = 20e6;

/**
 * An item's picture in a box of `width` by `height`: cropped to fill it or, if `large`, whole.
 * A close-up is decoded `detail` times as large as it is shown, which phones take from the layout.
 * `onOutcome` is given `{ shape }`, its upright width and height, or `{ error }`.
 */
export default function Picture({ width, height, detail = 1, item, large, isCloseUp, onOutcome }) {
    const [turn, setTurn] = useState(null);
    const onError = (error) => onOutcome({ error: previewError(error) });

    function draw({ uri, pixels }, signal) {
        let timer;
        return new Promise((end) => {
            function endIn(delay) {
                clearTimeout(timer);
                timer = setTimeout(end, delay);
            }
            endIn(START_PATIENCE_MS);
            signal.addEventListener('abort', end);
            setTurn({ uri, pixels, end, endIn });
        }).finally(() => clearTimeout(timer));
    }

    usePicture({ item, large, onError }, draw);

    if (!turn) return null;
    const isWhole = isCloseUp && turn.pixels > 0 && turn.pixels <= MAX_WHOLE_PIXELS;
    return (
        <Image
            testID="picture"
            source={{ uri: turn.uri }}
            resizeMode={large ? 'contain' : 'cover'}
            resizeMethod={isWhole ? 'none' : 'resize'}
            fadeDuration={0}
            onLoadStart={() => turn.endIn(LOAD_PATIENCE_MS)}
            onLoadEnd={turn.end}
            onLoad={({ nativeEvent }) => onOutcome({ shape: nativeEvent.source })}
            onError={onError}
            style={{
                position: 'absolute',
                width: width * detail,
                height: height * detail,
                transform: [{ scale: 1 / detail }],
            }}
        />
    );
}
