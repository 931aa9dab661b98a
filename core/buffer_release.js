// A transfer has a fixed cost, so a few buffers go together and small ones are left alone.
const BUFFERS_PER_TRANSFER = 4;
const MIN_BYTES = 32 * 1024;

function closedPort() {
    const { port1 } = new MessageChannel();
    port1.close();
    return port1;
}

// Hermes has no MessageChannel: there the buffers are left to the garbage collector.
const nowhere = typeof MessageChannel === 'function' ? closedPort() : null;

/**
 * A function that frees the memory of arrays that will not be touched again.
 *
 * Node's ciphers allocate their output for each chunk. Left to the garbage collector, it piles
 * up by tens of megabytes and each chunk lands in cold pages, at about a fifth of the whole time.
 * Transferring a buffer to a closed port frees it at once, as `transfer(0)` does after Node 20.
 */
export function createRelease() {
    const spent = [];
    return (bytes) => {
        const sharesItsBuffer = bytes.length < bytes.buffer.byteLength;
        if (!nowhere || bytes.length < MIN_BYTES || sharesItsBuffer) return;
        spent.push(bytes.buffer);
        if (spent.length === BUFFERS_PER_TRANSFER) nowhere.postMessage(null, spent.splice(0));
    };
}
