import { useEffect, useRef } from 'react';

const DECODES_AT_ONCE = 3;
const STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

const waiting = new Map();
let decoding = 0;

function isInView(canvas) {
    const { top, bottom, left, right } = canvas.getBoundingClientRect();
    return bottom > 0 && top < innerHeight && right > 0 && left < innerWidth;
}

function decodeNext() {
    if (!waiting.size || decoding === DECODES_AT_ONCE) return;
    const canvases = [...waiting.keys()];
    const canvas = canvases.find(isInView) ?? canvases[0];
    const job = waiting.get(canvas);
    waiting.delete(canvas);
    decoding += 1;
    // A picture that cannot be decoded leaves the canvas clear, and the icon behind it in view.
    Promise.allSettled([job()]).then(() => {
        decoding -= 1;
        decodeNext();
    });
}

/**
 * A browser decodes an <img> at full size while the frame waits, which freezes a grid of camera
 * photos. Bitmaps are decoded and shrunk on other threads, those in view first.
 */
export default function SmallImage({ uri, size }) {
    const canvas = useRef(null);

    useEffect(() => {
        const context = canvas.current.getContext('bitmaprenderer');
        async function job() {
            // Half as wide again, so that a landscape picture is still sharp once cropped.
            const resizeWidth = Math.ceil(1.5 * size * devicePixelRatio);
            const picture = await (await fetch(uri)).blob();
            const bitmap = await createImageBitmap(picture, {
                resizeWidth,
                resizeQuality: 'medium',
            });
            Object.assign(context.canvas, { width: bitmap.width, height: bitmap.height });
            context.transferFromImageBitmap(bitmap);
        }
        waiting.set(context.canvas, job);
        decodeNext();
        return () => {
            waiting.delete(context.canvas);
        };
    }, [uri, size]);

    return <canvas ref={canvas} style={STYLE} />;
}
