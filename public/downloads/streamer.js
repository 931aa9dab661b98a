/** A service worker that serves the downloads that the page offers it. It stores nothing. */

const BLOCK_BYTES = 4 * 1024 * 1024;
const BLOCKS_AHEAD = 8;
const offers = new Map();

const encodedName = (name) =>
    encodeURIComponent(name.toWellFormed()).replace(
        /['()*]/g,
        (sign) => `%${sign.charCodeAt(0).toString(16)}`,
    );

/** Reads one block ahead, into buffers that take turns: fresh memory would halve the speed. */
async function* blocksOfFile(file) {
    const reader = file.stream().getReader({ mode: 'byob' });
    const buffers = Array.from(
        { length: 3 },
        () => new ArrayBuffer(Math.min(file.size + 1, BLOCK_BYTES)),
    );
    const read = () => reader.read(new Uint8Array(buffers.shift()));
    try {
        for (let next = await read(); !next.done;) {
            const ahead = read();
            yield next.value;
            buffers.push(next.value.buffer);
            next = await ahead;
        }
    } finally {
        await reader.cancel();
    }
}

/** Only the page holds the keys of decrypted files, so it is asked for their blocks, a few ahead. */
async function* blocksFromPage(port) {
    const asked = new Map();
    port.addEventListener('message', ({ data }) => asked.get(data.number)?.resolve(data.bytes));
    for (let number = 0; ; number += 1) {
        for (let ahead = number + asked.size; asked.size < BLOCKS_AHEAD; ahead += 1) {
            asked.set(ahead, Promise.withResolvers());
            port.postMessage(ahead);
        }
        const bytes = await asked.get(number).promise;
        asked.delete(number);
        if (bytes.length === 0) return;
        yield bytes;
    }
}

/**
 * Gives a block only when the browser has taken the last. A browser refuses a download by
 * cancelling its stream, so even a short one stays open for `openMs`.
 */
function streamOf({ file, port, openMs }) {
    const blocks = file ? blocksOfFile(file) : blocksFromPage(port);
    const longEnough = new Promise((resolve) => setTimeout(resolve, openMs));

    async function pull(stream) {
        const { done, value } = await blocks.next();
        if (!done) return stream.enqueue(value);
        await longEnough;
        stream.close();
        port.postMessage('ended');
    }

    function fail(stream) {
        stream?.error();
        port.postMessage('failed');
        blocks.return();
    }

    const source = {
        start: (stream) => void (port.onmessage = ({ data }) => data === 'stop' && fail(stream)),
        pull: (stream) => pull(stream).catch(() => fail(stream)),
        cancel: () => fail(),
    };
    return new ReadableStream(source, { highWaterMark: 0 });
}

self.oninstall = () => self.skipWaiting();

self.onmessage = ({ data: offer, ports: [port] }) => {
    if (!offer) return;
    offers.set(offer.url, { ...offer, port });
    port.postMessage('ready');
};

self.onfetch = (event) => {
    const offer = offers.get(event.request.url);
    if (!offer) return event.respondWith(Response.error());
    offers.delete(offer.url);
    const headers = {
        'Content-Type': 'application/octet-stream',
        'Content-Length': offer.size,
        'Content-Disposition': `attachment; filename*=UTF-8''${encodedName(offer.name)}`,
        'Cache-Control': 'no-store',
        'X-Content-Type-Options': 'nosniff',
    };
    event.respondWith(new Response(streamOf(offer), { headers }));
};
