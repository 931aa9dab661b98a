import { BINARY_TYPE } from '../../core/file_types.js';

// Chromium silently drops downloads past ten in a second.
const BURST = 10;
const BURST_MS = 1100;
// Long enough to answer the browser's question about where to save.
const KEEP_MS = 60_000;

const startedAt = [];

/**
 * A copy of an item that belongs to the browser. A page is never told when a download ends, and
 * deleting a private file would cut short a download that is reading it.
 */
export async function detached({ file, name }, type = BINARY_TYPE) {
    return new File([await new Response(file.stream()).blob()], name, { type });
}

export async function download(file) {
    const wait = startedAt.length < BURST ? 0 : startedAt.shift() + BURST_MS - performance.now();
    if (wait > 0) await new Promise((resolve) => setTimeout(resolve, Math.min(wait, BURST_MS)));
    startedAt.push(performance.now());

    const href = URL.createObjectURL(file);
    Object.assign(document.createElement('a'), { href, download: file.name }).click();
    setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
}
