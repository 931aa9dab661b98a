/** A service worker that turns blocks from the page into one download. It stores nothing. */

const offers = new Map();

const encodedName = (name) =>
    encodeURIComponent(name.toWellFormed()).replace(
        /['()*]/g,
        (sign) => `%${sign.charCodeAt(0).toString(16)}`,
    );

/** Asks the page for each block only when the browser has taken the last. */
function streamFrom(port) {
    const source = {
        start(stream) {
            port.onmessage = ({ data }) => {
                if (data === 'end') stream.close();
                else if (data === 'stop') stream.error();
                else stream.enqueue(data);
            };
        },
        pull: () => port.postMessage('more'),
        cancel: () => port.postMessage('refused'),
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
    event.respondWith(new Response(streamFrom(offer.port), { headers }));
};
