/**
 * Downloads. A page is told nothing about a download from a link, so public/downloads/streamer.js
 * serves each one, and reports whether the browser took its bytes or refused them.
 */
import { CodedError } from '../../core/index.js';
import { quietly } from '../failure';
import { fileOf, sourceOfOwn, storedAsItIs } from './own_files';
import { BLOCK_BYTES } from './private_storage';

// A browser takes this much before it has decided anything.
const BUFFERED_BYTES = 2 * 1024 * 1024;
// A refusal comes within some 50 ms. The first download stays open well past that to hear it.
const FIRST_OPEN_MS = 400;
const LATER_OPEN_MS = 50;
// Chromium silently drops downloads from links past ten in a second.
const LINK_GAP_MS = 110;
// A download is lost if its frame or address goes before the browser has started it.
const KEEP_MS = 10_000;
// A browser stops a service worker that has heard nothing for 30 s.
const KEEP_ALIVE_MS = 10_000;

// Registered with the page, so that it is there offline. Its scope leaves out the app's own files.
const registering = quietly(() => navigator.serviceWorker.register('downloads/streamer.js'));

const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

// A browser allows one download for each tap, and may hold the others while it asks the user.
let isFirstSinceTap = true;
let allowsSeveral = false;
addEventListener('click', () => (isFirstSinceTap = true), true);
addEventListener('keydown', () => (isFirstSinceTap = true), true);

/** Resolves once the browser has taken every byte, and has not refused them for `openMs`. */
async function serve(worker, item, openMs, signal) {
    const url = new URL(crypto.randomUUID(), worker.scriptURL).href;
    const file = item.file ?? (await storedAsItIs(item));
    const frame = Object.assign(document.createElement('iframe'), { hidden: true, src: url });
    const { port1: port, port2: theirs } = new MessageChannel();
    const { promise: outcome, resolve, reject } = Promise.withResolvers();
    const source = file ? null : await sourceOfOwn(item);
    const keepAlive = setInterval(() => worker.postMessage(null), KEEP_ALIVE_MS);
    const abort = () => reject(signal.reason);
    const refuse = () => reject(new CodedError('save_failed'));
    const answers = { ready: () => document.body.append(frame), failed: refuse, ended: resolve };

    /** Each unsealed block has memory of its own. A small file's is the file itself, and is copied. */
    async function sendBlock(number) {
        const bytes = await source.read(number * BLOCK_BYTES, BLOCK_BYTES);
        port.postMessage({ number, bytes }, bytes.length === BLOCK_BYTES ? [bytes.buffer] : []);
    }

    try {
        signal?.throwIfAborted();
        signal?.addEventListener('abort', abort);
        port.onmessage = ({ data }) =>
            typeof data === 'number' ? sendBlock(data).catch(reject) : answers[data]();
        // A download loads no page, so a page that loads is an error page.
        frame.onload = refuse;
        worker.postMessage({ url, name: item.name, size: item.size, file, openMs }, [theirs]);
        await outcome;
    } catch (error) {
        port.postMessage('stop');
        throw error;
    } finally {
        signal?.removeEventListener('abort', abort);
        clearInterval(keepAlive);
        port.close();
        setTimeout(() => frame.remove(), KEEP_MS);
    }
}

async function downloadFromLink(file) {
    const href = URL.createObjectURL(file);
    Object.assign(document.createElement('a'), { href, download: file.name }).click();
    setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
    await sleep(LINK_GAP_MS);
}

/**
 * Downloads an owned item, or `{ name, size, file }`. Resolves to its delivery once its file is no
 * longer needed, and throws 'save_failed' if the browser refuses it.
 */
export async function download(item, signal) {
    const worker = (await registering)?.active;
    signal?.throwIfAborted();
    if (!worker) {
        await downloadFromLink(item.file ?? (await fileOf(item)));
        return 'unconfirmed';
    }
    const isFirst = isFirstSinceTap;
    isFirstSinceTap = false;
    await serve(worker, item, isFirst ? FIRST_OPEN_MS : LATER_OPEN_MS, signal);
    allowsSeveral ||= !isFirst && item.size > BUFFERED_BYTES;
    return isFirst || allowsSeveral ? 'sent' : 'unconfirmed';
}
