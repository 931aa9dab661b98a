/** A worker that decodes a picture and shrinks it to a box, off the thread that draws frames. */

/** How much a picture of `width` by `height` must be scaled to suit the box. */
function scaleFor({ width, height }, box) {
    const ratios = [box.width / width, box.height / height];
    return box.whole ? Math.min(...ratios) : Math.max(...ratios);
}

/** A JPEG is decoded in eighths of its size. There is no Blob, which could be paged to disk. */
async function decode(data, { type, width, height }, box) {
    if (!self.ImageDecoder) return createImageBitmap(new Blob([data]));
    // The header does not say which way up it will be.
    const turned = { width: height, height: width };
    const scale = Math.max(scaleFor({ width, height }, box), scaleFor(turned, box));
    const part = Math.min(1, Math.ceil(8 * scale) / 8);
    const decoder = new ImageDecoder({
        data,
        transfer: [data.buffer],
        type: `image/${type}`,
        desiredWidth: Math.ceil(width * part),
        desiredHeight: Math.ceil(height * part),
        preferAnimation: false,
    });
    try {
        const { image } = await decoder.decode();
        return await createImageBitmap(image).finally(() => image.close());
    } finally {
        decoder.close();
    }
}

/** The `whole` picture inside the box, or the middle of it that fills the box. Never enlarged. */
function shrink(picture, box) {
    const scale = scaleFor(picture, box);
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

self.onmessage = async ({ data: { bytes, stated, box }, ports: [reply] }) => {
    let picture;
    try {
        picture = await decode(bytes, stated, box);
        const bitmap = await shrink(picture, box);
        reply.postMessage(bitmap, [bitmap]);
    } catch {
        reply.postMessage(null);
    } finally {
        picture?.close();
    }
};
