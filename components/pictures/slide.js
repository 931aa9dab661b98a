import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { PixelRatio, View } from 'react-native';
import { ResumableZoom, fitContainer } from 'react-native-zoom-toolkit';
import { visibleName } from '../../services/names.js';
import { useWords } from '../hooks/app_context';
import EmptyState from '../display/empty_state';
import Spinner from '../display/spinner';
import Picture from './picture';

const USUAL_MAX_ZOOM = 4;
const MAX_DECODED_SIDE = 8192;
const MAX_DECODED_PIXELS = 12e6;

/** How many times larger than `box` a picture may be decoded, for zooming. */
function detailWithin({ width, height }) {
    const limit = Math.min(
        MAX_DECODED_SIDE / Math.max(width, height),
        Math.sqrt(MAX_DECODED_PIXELS / (width * height)),
    );
    return limit / PixelRatio.get();
}

/**
 * One picture of the viewer, fitted to `stage`, with zoom. It is decoded at the size of the screen,
 * which keeps swiping cheap, and in more detail from a zoom until it leaves the view. `ref` gets
 * `zoomBy`. `onOverPanning` and `onPanEnd` report a drag past the picture's edge.
 */
export default function Slide({ ref, item, stage, isCurrent, onOverPanning, onPanEnd }) {
    const { error: wordsFor } = useWords();
    const [{ shape, error }, setOutcome] = useState({});
    // null until it is zoomed, then 'wanted', then 'drawn'.
    const [closeUp, setCloseUp] = useState(null);
    const zoom = useRef(null);
    const box = shape ? fitContainer(shape.width / shape.height, stage) : stage;
    // A tall screenshot can always be made as wide as the screen.
    const maxZoom = Math.max(USUAL_MAX_ZOOM, stage.width / box.width);
    const wantCloseUp = () => setCloseUp((now) => now ?? 'wanted');

    // A close-up that is on screen stays until the small picture is back, so that nothing flashes.
    if (!isCurrent && closeUp === 'wanted') setCloseUp(null);

    function onSmallOutcome(outcome) {
        setOutcome(outcome);
        if (!isCurrent) setCloseUp(null);
    }

    useEffect(() => {
        if (!isCurrent) zoom.current.reset(false);
    }, [isCurrent]);

    useImperativeHandle(ref, () => ({
        /** Zooms about a point, given as its distance from the middle of the stage. */
        zoomBy(factor, { x, y } = { x: 0, y: 0 }) {
            const now = zoom.current.getState();
            const scale = Math.min(Math.max(now.scale * factor, 1), maxZoom);
            const moved = (from, point) => point + ((from - point) * scale) / now.scale;
            const translateX = moved(now.translateX, x);
            const translateY = moved(now.translateY, y);
            zoom.current.setTransformState({ scale, translateX, translateY }, false);
            if (scale > 1) wantCloseUp();
        },
    }));

    return (
        <View aria-hidden={!isCurrent} className="flex-1 overflow-hidden">
            {!shape && (
                <View
                    aria-live="polite"
                    className="absolute inset-0 items-center justify-center p-6"
                >
                    {error ? (
                        <EmptyState icon="eye-off-outline" message={wordsFor(error).message} />
                    ) : (
                        isCurrent && <Spinner size="large" />
                    )}
                </View>
            )}
            <ResumableZoom
                ref={zoom}
                extendGestures
                maxScale={maxZoom}
                onPinchEnd={wantCloseUp}
                onDoubleTapEnd={wantCloseUp}
                onOverPanning={onOverPanning}
                onPanEnd={onPanEnd}
            >
                <View
                    {...(shape && {
                        accessible: true,
                        role: 'img',
                        'aria-label': visibleName(item.name),
                    })}
                    className={`items-center justify-center ${shape ? 'bg-behindPicture' : 'bg-transparent'}`}
                    style={box}
                >
                    {(closeUp !== 'drawn' || !isCurrent) && (
                        <Picture large item={item} {...stage} onOutcome={onSmallOutcome} />
                    )}
                    {shape && closeUp && (
                        <Picture
                            large
                            isCloseUp
                            item={item}
                            {...box}
                            detail={Math.min(maxZoom, detailWithin(box))}
                            onOutcome={(outcome) => setCloseUp(outcome.shape ? 'drawn' : null)}
                        />
                    )}
                </View>
            </ResumableZoom>
        </View>
    );
}
