import { BINARY_TYPE } from '../../core/file_types.js';
import { blocksOf } from './own_files';
import { streamDownload, streamer } from './streamed_download';

// Chromium writes Blobs into the profile once together they pass 2 GB, or 1% of a phone's memory.
const MAX_BLOB_BYTES = 8 * 1024 * 1024;
// Chromium silently drops downloads past ten in a second.
const BURST = 10;
const BURST_MS = 1100;
// A page is never told when the download of a Blob has begun.
const KEEP_MS = 10_000;

const startedAt = [];
const addresses = new Set();

function release(address) {
    URL.revokeObjectURL(address);
    addresses.delete(address);
}

export const releaseDownloads = () => addresses.forEach(release);

/** An owned item as a File, made of bytes: Chromium puts one from a stream on disk at 5 MB. */
export const fileOf = async (item, type = BINARY_TYPE) =>
    new File(await Array.fromAsync(blocksOf(item)), item.name, { type });

export async function download(file) {
    const wait = startedAt.length < BURST ? 0 : startedAt.shift() + BURST_MS - performance.now();
    if (wait > 0) await new Promise((resolve) => setTimeout(resolve, Math.min(wait, BURST_MS)));
    startedAt.push(performance.now());

    const href = URL.createObjectURL(file);
    addresses.add(href);
    Object.assign(document.createElement('a'), { href, download: file.name }).click();
    setTimeout(release, KEEP_MS, href);
}

/** Resolves once the browser has all of an owned item's bytes. */
export async function downloadItem(item, signal) {
    const worker = item.size > MAX_BLOB_BYTES && (await streamer());
    signal?.throwIfAborted();
    if (worker) await streamDownload(worker, item, signal);
    else await download(await fileOf(item));
}
