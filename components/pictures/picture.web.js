import { useEffect, useRef, useState } from 'react';
import usePicture from './use_picture';

// The worker is started with the page, so that it still works once the network is gone.
const decoder = new Worker('picture_decoder.js');

/** Decodes in the worker. A browser would decode an <img> at full size, and freeze the grid. */
function decode(request) {
    const { port1, port2 } = new MessageChannel();
    decoder.postMessage(request, [port2, request.bytes.buffer]);
    return new Promise((resolve, reject) => {
        port1.onmessage = ({ data }) => {
            port1.close();
            (data ? resolve : reject)(data);
        };
    });
}

/** The browser's twin of picture.js. A thumbnail is decoded only once it is nearly in view. */
export default function Picture({ width, height, detail = 1, item, large, onOutcome }) {
    const canvas = useRef(null);
    const [inView, setInView] = useState(false);
    const [isSettled, setSettled] = useState(false);

    useEffect(() => {
        const context = canvas.current.getContext('bitmaprenderer');
        const observer = new IntersectionObserver(
            (changes) => setInView(changes.at(-1).isIntersecting),
            { scrollMargin: '200px' },
        );
        observer.observe(context.canvas);
        return () => {
            observer.disconnect();
            context.transferFromImageBitmap(null);
        };
    }, []);

    function end(outcome) {
        setSettled(true);
        onOutcome(outcome);
    }

    async function draw({ read, ...stated }, signal) {
        const density = detail * devicePixelRatio;
        const box = { width: width * density, height: height * density, whole: large };
        const bitmap = await decode({ bytes: await read(), stated, box });
        const shape = { width: bitmap.width, height: bitmap.height };
        if (signal.aborted) return bitmap.close();
        Object.assign(canvas.current, shape);
        canvas.current.getContext('bitmaprenderer').transferFromImageBitmap(bitmap);
        end({ shape });
    }

    const onError = (error) => end({ error });
    usePicture({ item, large, onError }, draw, !isSettled && (large || inView));

    const style = { position: 'absolute', width, height, objectFit: 'contain' };
    return <canvas ref={canvas} data-testid="picture" style={style} />;
}
