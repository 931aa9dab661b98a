/** Has public/file_writer.js write files in private storage, each at a path `<area>/<slot>`. */

// Chromium reuses freed memory for arrays up to this size, and asks the system anew for larger.
export const BLOCK_BYTES = 512 * 1024;
const BLOCKS_IN_FLIGHT = 16;

// Started with the page, so that it is there offline.
const writer = new Worker('file_writer.js');
const replies = new Map();
const spareBuffers = [];
let startFailure = null;

/** Memory for a block, to be filled and given to `write`, or wiped and given back. */
export const emptyBlock = () => new Uint8Array(spareBuffers.pop() ?? BLOCK_BYTES);

export function giveBack(buffer) {
    if (spareBuffers.length < BLOCKS_IN_FLIGHT) spareBuffers.push(buffer);
}

writer.onerror = () => {
    startFailure = new Error('The file writer did not start');
    replies.forEach((reply) => reply(startFailure));
};

writer.onmessage = ({ data: { id, failure, buffer } }) => {
    if (buffer) giveBack(buffer);
    replies.get(id)(failure);
    replies.delete(id);
};

/** Resolves to the file's first failure, if it has had one. */
function askWriter(request) {
    if (startFailure) return startFailure;
    const id = crypto.randomUUID();
    writer.postMessage({ id, ...request }, request.bytes ? [request.bytes.buffer] : []);
    return new Promise((resolve) => replies.set(id, resolve));
}

/** Starts a file. Blocks are written behind the caller, so a later call tells of a failure. */
export function createStored(path) {
    const inFlight = [askWriter({ call: 'open', path })];

    async function settle(reply) {
        const failure = await reply;
        if (failure) throw failure;
    }

    return {
        write(block) {
            inFlight.push(askWriter({ call: 'write', path, ...block }));
            return inFlight.length > BLOCKS_IN_FLIGHT && settle(inFlight.shift());
        },
        close: () => settle(askWriter({ call: 'close', path })),
    };
}
