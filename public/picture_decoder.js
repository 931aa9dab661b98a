/** A worker that decodes a picture and shrinks it to a box, off the thread that draws frames. */

/** The `whole` picture inside the box, or the middle of it that fills the box. Never enlarged. */
function shrink(picture, box) {
    const ratios = [box.width / picture.width, box.height / picture.height];
    const scale = box.whole ? Math.min(...ratios) : Math.max(...ratios);
    const atLeastOne = (length) => Math.max(1, Math.round(length));
    const width = atLeastOne(Math.min(picture.width, box.width / scale));
    const height = atLeastOne(Math.min(picture.height, box.height / scale));
    const [left, top] = [(picture.width - width) / 2, (picture.height - height) / 2];
    return createImageBitmap(picture, left, top, width, height, {
        resizeWidth: atLeastOne(width * Math.min(scale, 1)),
        resizeHeight: atLeastOne(height * Math.min(scale, 1)),
        resizeQuality: 'medium',
    });
}

self.onmessage = async ({ data: { bytes, box }, ports: [reply] }) => {
    let picture;
    try {
        picture = await createImageBitmap(new Blob([bytes]));
        const bitmap = await shrink(picture, box);
        reply.postMessage(bitmap, [bitmap]);
    } catch {
        reply.postMessage(null);
    } finally {
        picture?.close();
    }
};
