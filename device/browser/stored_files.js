/** Files in private storage, each named by its slot. public/file_writer.js writes them. */
import { folder, unlessMissing } from './private_storage';

// Started with the page, so that it is there offline.
const writer = new Worker('file_writer.js');
const replies = new Map();
let loadFailure = null;

writer.onmessage = ({ data }) => replies.get(data.id)(data);
writer.onerror = () => {
    loadFailure = new Error('The file writer did not start');
    replies.forEach((reply) => reply({ error: loadFailure }));
};

async function askWriter(request) {
    if (loadFailure) throw loadFailure;
    const id = crypto.randomUUID();
    const { error, bytes } = await new Promise((resolve) => {
        replies.set(id, resolve);
        writer.postMessage({ id, ...request }, request.bytes ? [request.bytes.buffer] : []);
    });
    replies.delete(id);
    if (error) throw error;
    return bytes;
}

/** Starts a file. Its calls run in order, and after a failure each later one fails too. */
export function createStored(area, slot) {
    const ask = (call, request) => askWriter({ call, slot, ...request });
    let last = folder(area).then((place) => ask('open', { place }));
    last.catch(() => {});

    function inTurn(call, request) {
        last = last.then(() => ask(call, request));
        last.catch(() => {});
        return last;
    }

    return {
        write: (block) => inTurn('write', block),
        close: () => inTurn('close'),
        abandon: () => last.catch(() => {}).then(() => ask('close')),
    };
}

export const storedFile = async (area, slot) =>
    (await (await folder(area)).getFileHandle(slot)).getFile();

export const storedSlots = async (area) => Array.fromAsync((await folder(area)).keys());

export const removeStored = async (area, slot) =>
    (await folder(area)).removeEntry(slot).catch(unlessMissing);
