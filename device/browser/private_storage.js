/** The origin's private file system, through public/storage_worker.js. A place is `{ area, slot }`. */

// Chromium reuses freed memory for arrays up to this size, and asks the system anew for larger.
export const BLOCK_BYTES = 512 * 1024;
const BLOCKS_IN_FLIGHT = 16;

// Started with the page, so that it is there offline.
const worker = new Worker('storage_worker.js');
const replies = new Map();
const spareBuffers = [];
let startFailure = null;

/** Memory for a block, to be filled and given to `write`, or wiped and given back. */
export const emptyBlock = () => new Uint8Array(spareBuffers.pop() ?? BLOCK_BYTES);

export function giveBack(buffer) {
    if (spareBuffers.length < BLOCKS_IN_FLIGHT) spareBuffers.push(buffer);
}

worker.onerror = () => {
    startFailure = new Error('The storage worker did not start');
    replies.forEach((reply) => reply({ failure: startFailure }));
};

worker.onmessage = ({ data: { id, buffer, ...reply } }) => {
    if (buffer) giveBack(buffer);
    replies.get(id)(reply);
    replies.delete(id);
};

/** Resolves to the reply, `{ answer, failure }`. It never rejects, so it can be awaited late. */
function send(call, { area, slot }, details = {}) {
    if (startFailure) return { failure: startFailure };
    const request = { id: crypto.randomUUID(), call, area, slot, ...details };
    worker.postMessage(request, details.bytes ? [details.bytes.buffer] : []);
    return new Promise((resolve) => replies.set(request.id, resolve));
}

async function answerIn(reply) {
    const { answer, failure } = await reply;
    if (failure) throw failure;
    return answer;
}

function unlessMissing(error) {
    if (error.name !== 'NotFoundError') throw error;
}

export const slotsIn = (area) => answerIn(send('slots', { area }));
export const fileAt = (place) => answerIn(send('file', place));
export const sizeAt = (place) => answerIn(send('size', place)).catch(unlessMissing);
export const remove = (place) => answerIn(send('remove', place)).catch(unlessMissing);
export const move = (from, to) => answerIn(send('move', from, { to }));

/** Starts a file. Blocks are written behind the caller, so a later call tells of a failure. */
export function create(place) {
    const inFlight = [send('open', place)];
    return {
        write(block) {
            inFlight.push(send('write', place, block));
            return inFlight.length > BLOCKS_IN_FLIGHT && answerIn(inFlight.shift());
        },
        close: () => answerIn(send('close', place)),
    };
}
