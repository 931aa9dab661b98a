import { typeOf } from '../../core/file_types.js';
import { CodedError, MAX_TEXT_BYTES } from '../../core/index.js';
import { createTurns } from '../in_turn.js';
import { startOf, withSource } from './file_reading.js';
import { measurePicture, measureSource } from './picture_size.js';

const TEXT_EXCERPT_BYTES = 4096;
const MAX_PICTURE_BYTES = 100_000_000;
const DECODES_AT_ONCE = 3;
const PIXELS_AT_ONCE = 40e6;
// No SVG: it is a program as much as a picture.
const IMAGE_TYPE = /^image\/(jpeg|png|gif|webp|avif|hei[cf])$/;
const LIBRARY_ADDRESS = /^(ph:\/\/|content:\/\/media\/)/;

/** 'image', 'text' or null. */
export function previewKindOf({ name, mime, size }) {
    const type = typeOf(name, mime);
    if (IMAGE_TYPE.test(type)) return 'image';
    return size > 0 && (type.startsWith('text/') || type === 'application/json') ? 'text' : null;
}

/** A phone's library draws its own assets, videos too, at the size that is asked for. */
const isInLibrary = ({ thumbnail }) => LIBRARY_ADDRESS.test(thumbnail);

export const hasPicture = (item) => isInLibrary(item) || previewKindOf(item) === 'image';

function refuseManyBytes({ size }) {
    if (size > MAX_PICTURE_BYTES) throw new CodedError('preview_too_large');
}

async function textOf(source, limit) {
    const isCut = source.size > limit;
    const bytes = await startOf(source, limit);
    try {
        // As a stream, it holds back a character that the cut divides.
        const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: isCut });
        return isCut ? `${text}…` : text;
    } catch {
        throw new CodedError('preview_not_text');
    }
}

/** Bounded looks at files. No picture is decoded but through `drawPicture`. */
export function createPreviews({ files }) {
    const inTurn = { small: createTurns(), large: createTurns() };
    const decoding = new Set();

    const hasRoomFor = (pixels) =>
        decoding.size < DECODES_AT_ONCE &&
        [...decoding].reduce((sum, other) => sum + other.pixels, pixels) <= PIXELS_AT_ONCE;

    /** A look is not worth a copy, which may be a download: the system draws from the original. */
    async function peek(item, length) {
        const head = item.size && (await files.peek(item, length));
        if (!head) throw new CodedError('preview_failed');
        return head;
    }

    function measure(item) {
        refuseManyBytes(item);
        if (item.needsCopy) return measurePicture((length) => peek(item, length));
        return withSource(files, item, (source) => {
            refuseManyBytes(source);
            return measureSource(source);
        });
    }

    /** Starts `draw` once there is room, and resolves then, to the `{ drawn }` promise. */
    async function admit(item, signal, draw) {
        const stopIfUnwanted = () => {
            if (signal.aborted) throw new CodedError('cancelled');
        };
        stopIfUnwanted();
        const measured = await measure(item);
        const pixels = measured.width * measured.height;
        while (decoding.size && !hasRoomFor(pixels)) {
            await Promise.race([...decoding].map(({ ended }) => ended));
        }
        stopIfUnwanted();

        const read = () => withSource(files, item, (source) => startOf(source, source.size));
        const drawn = draw({ ...measured, uri: item.uri, read });
        const ended = Promise.allSettled([drawn]).then(() => decoding.delete(decode));
        const decode = { pixels, ended };
        decoding.add(decode);
        return { drawn };
    }

    return {
        /**
         * Resolves to what `draw({ type, width, height, uri, read })` does, which must settle when
         * its decoding ends. A `large` picture does not queue behind thumbnails.
         */
        async drawPicture(item, { large, signal }, draw) {
            if (isInLibrary(item)) return draw({ uri: item.thumbnail });
            if (!hasPicture(item)) throw new CodedError('preview_failed');
            const turn = large ? inTurn.large : inTurn.small;
            return (await turn(() => admit(item, signal, draw))).drawn;
        },

        /** The start of a text file, or the `whole` of a saved message. */
        async text(item, { whole } = {}) {
            const limit = whole ? MAX_TEXT_BYTES : TEXT_EXCERPT_BYTES;
            const text = await withSource(files, item, (source) => textOf(source, limit));
            // UTF-16 with no mark at its start can pass for UTF-8, but for its zeros.
            if (!whole && text.includes('\0')) throw new CodedError('preview_not_text');
            return text;
        },
    };
}
