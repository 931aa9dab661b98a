/** A worker that decodes a picture and shrinks it to a box, off the thread that draws frames. */

/** How much a picture of `width` by `height` must be scaled to suit the box. */
function scaleFor({ width, height }, box) {
    const ratios = [box.width / width, box.height / height];
    return box.whole ? Math.min(...ratios) : Math.max(...ratios);
}

/**
 * Decodes no larger than the box needs: a JPEG can be decoded at any eighth of its size. Where it
 * can, this avoids a Blob, which the browser might write to disk.
 */
async function decode(data, { type, width, height }, box) {
    if (!self.ImageDecoder) return createImageBitmap(new Blob([data]));
    // The stated size is from before the picture is turned upright, so allow for both ways.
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
        return (await decoder.decode()).image;
    } finally {
        decoder.close();
    }
}

/**
 * The `whole` picture inside the box, or the middle of it that fills the box. Never enlarged.
 * It is drawn, which turns its pixels upright. `createImageBitmap` would keep the camera's
 * orientation as a tag that `bitmaprenderer` ignores, or would give a frame its unturned size.
 */
function shrink(picture, box) {
    const upright = {
        width: picture.displayWidth ?? picture.width,
        height: picture.displayHeight ?? picture.height,
    };
    const scale = scaleFor(upright, box);
    const kept = Math.min(scale, 1);
    const sideOf = (side) =>
        Math.max(1, Math.round(kept * Math.min(upright[side], box[side] / scale)));
    const canvas = new OffscreenCanvas(sideOf('width'), sideOf('height'));
    const [width, height] = [upright.width, upright.height].map((side) => Math.ceil(side * kept));
    const centred = (outer, inner) => Math.round((outer - inner) / 2);
    // A canvas in ordinary memory can be of any size, whatever the graphics card allows.
    const context = canvas.getContext('2d', { willReadFrequently: true });
    context.imageSmoothingQuality = 'medium';
    context.drawImage(
        picture,
        centred(canvas.width, width),
        centred(canvas.height, height),
        width,
        height,
    );
    return canvas.transferToImageBitmap();
}

self.onmessage = async ({ data: { bytes, stated, box }, ports: [reply] }) => {
    let picture;
    try {
        picture = await decode(bytes, stated, box);
        const bitmap = shrink(picture, box);
        reply.postMessage(bitmap, [bitmap]);
    } catch {
        reply.postMessage(null);
    } finally {
        picture?.close();
    }
};
