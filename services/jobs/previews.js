import { MAX_TEXT_BYTES } from '../../core/index.js';
import { readText, withSource } from './file_reading.js';

const MAX_IMAGE_BYTES = 20_000_000;
const TEXT_EXCERPT_BYTES = 4096;
// No SVG: it is a program as much as a picture.
const IMAGE_TYPE = /^image\/(jpeg|png|gif|webp|bmp|avif|hei[cf])$/;

/** 'image', 'text' or null. */
export function previewKindOf({ mime, size }) {
    if (IMAGE_TYPE.test(mime)) return size <= MAX_IMAGE_BYTES ? 'image' : null;
    return size > 0 && (mime.startsWith('text/') || mime === 'application/json') ? 'text' : null;
}

/** Bounded looks at decrypted files: `{ uri, release }` for an image, `{ text }` for text. */
export function createPreviews({ files }) {
    return {
        load({ result, output }) {
            if (previewKindOf(result) === 'image') return files.preview(output);
            const limit = result.isMessage ? MAX_TEXT_BYTES : TEXT_EXCERPT_BYTES;
            return withSource(files, output, async (source) => {
                const text = await readText(source, limit);
                return { text: source.size > limit ? `${text.replace(/\ufffd$/, '')}…` : text };
            });
        },
    };
}
