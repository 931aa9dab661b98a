/** Downloads with no Blob: a service worker answers a request with the page's blocks. */
import { CodedError } from '../../core/index.js';
import { quietly } from '../failure';
import { blocksOf } from './own_files';

// A browser stops a service worker that has heard nothing for 30 s.
const KEEP_ALIVE_MS = 10_000;

// With the page, so that it is there offline. Its scope leaves out the app's own requests.
const registering = quietly(() => navigator.serviceWorker.register('downloads/streamer.js'));

/** The worker, unless the browser allows none. */
export const streamer = async () => (await registering)?.active;

export async function streamDownload(worker, item, signal) {
    const url = new URL(crypto.randomUUID(), worker.scriptURL).href;
    const frame = Object.assign(document.createElement('iframe'), { hidden: true, src: url });
    const { port1: port, port2: theirs } = new MessageChannel();
    const blocks = blocksOf(item);
    const keepAlive = setInterval(() => worker.postMessage(null), KEEP_ALIVE_MS);
    const ended = new AbortController();

    try {
        await new Promise((resolve, reject) => {
            const refuse = () => reject(new CodedError('save_failed'));
            const answers = {
                ready: () => document.body.append(frame),
                refused: refuse,
                async more() {
                    const { done, value } = await blocks.next();
                    port.postMessage(done ? 'end' : value, done ? [] : [value.buffer]);
                    if (done) resolve();
                },
            };
            port.onmessage = ({ data }) => Promise.resolve(answers[data]()).catch(reject);
            // A download loads no page, so this is an error page.
            frame.onload = refuse;
            signal?.addEventListener('abort', () => reject(signal.reason), {
                signal: ended.signal,
            });
            worker.postMessage({ url, name: item.name, size: item.size }, [theirs]);
        });
    } catch (error) {
        port.postMessage('stop');
        throw error;
    } finally {
        ended.abort();
        clearInterval(keepAlive);
        port.close();
        frame.remove();
    }
}
