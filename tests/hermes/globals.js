// What React Native and Expo give an app, and the bare Hermes VM lacks.
import { sha256 } from '@noble/hashes/sha2.js';

import { TextDecoder } from '../../node_modules/expo/src/winter/TextDecoder.ts';

const FRAME_MS = 1000 / 60;
const LONE_SURROGATE = /\p{Surrogate}/gu;

globalThis.TextDecoder = TextDecoder;

globalThis.TextEncoder = class {
    encode(text) {
        const binary = unescape(encodeURIComponent(text.replace(LONE_SURROGATE, '\uFFFD')));
        const bytes = new Uint8Array(binary.length);
        for (let at = 0; at < bytes.length; at += 1) bytes[at] = binary.charCodeAt(at);
        return bytes;
    }
};

// The same sequence on every run: for tests and benchmarks only.
let state = new Uint8Array(0);
globalThis.crypto = {
    getRandomValues(bytes) {
        for (let at = 0; at < bytes.length; at += state.length) {
            state = sha256(state);
            bytes.set(state.subarray(0, bytes.length - at), at);
        }
        return bytes;
    },
};

/** The VM's own `setTimeout`, which queues a task and ignores any delay. */
export const queueTask = globalThis.setTimeout;

// As on a phone, a timer fires on the first frame after it is due.
globalThis.setTimeout = (callback, delay = 0) => {
    const due = Math.ceil((Date.now() + delay + 1) / FRAME_MS) * FRAME_MS;
    const poll = () => (Date.now() >= due ? callback() : queueTask(poll));
    queueTask(poll);
};

/** Hands what `main` resolves to, or its failure, to `runOnHermes`. */
export function report(main) {
    main().then(
        (result) => print(JSON.stringify({ result })),
        (error) => print(JSON.stringify({ failure: String(error.stack ?? error) })),
    );
}
