import { typeOf } from '../../core/file_types.js';
import { CodedError, MAX_TEXT_BYTES } from '../../core/index.js';
import { createTurns } from '../in_turn.js';
import { startOf, withSource } from './item.js';
import { measureSource } from './picture_size.js';

const TEXT_EXCERPT_BYTES = 4096;
const MAX_PICTURE_BYTES = 100_000_000;
const DECODES_AT_ONCE = 3;
const PIXELS_AT_ONCE = 40e6;
// SVG is left out, because it can hold scripts.
const IMAGE_TYPE = /^image\/(?!svg)/;
const DRAWN_EVERYWHERE = ['jpeg', 'png', 'gif', 'webp'];
const LIBRARY_ADDRESS = /^(ph:\/\/|content:\/\/media\/)/;

/** Which preview an item's type calls for: 'image', 'text' or null. Its content may still refuse. */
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
        // In stream mode, the decoder leaves out a last character that the limit cut in two.
        const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: isCut });
        return isCut ? `${text}…` : text;
    } catch {
        throw new CodedError('preview_not_text');
    }
}

/** Previews of files, within limits on size and memory. Every picture is decoded by `drawPicture`. */
export function createPreviews({ files }) {
    const inTurn = { small: createTurns(), large: createTurns() };
    const decoding = new Set();

    const hasRoomFor = (pixels) =>
        decoding.size < DECODES_AT_ONCE &&
        [...decoding].reduce((sum, other) => sum + other.pixels, pixels) <= PIXELS_AT_ONCE;

    /** A source that reads an item without copying it, since a copy may mean a download. */
    const peekedSource = (item) => ({
        size: item.size ?? 0,
        read: async (offset, length) =>
            (await files.peek(item, length, offset)) ?? new Uint8Array(),
    });

    function measure(item) {
        refuseManyBytes(item);
        if (item.needsCopy) return measureSource(peekedSource(item));
        return withSource(files, item, (source) => {
            refuseManyBytes(source);
            return measureSource(source);
        });
    }

    /** Resolves as soon as `draw` has started, to `{ drawn }`, which holds the promise of its end. */
    async function startWhenRoom(item, signal, draw) {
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
        const drawn = draw({ ...measured, pixels, uri: item.uri, read });
        const ended = Promise.allSettled([drawn]).then(() => decoding.delete(decode));
        const decode = { pixels, ended };
        decoding.add(decode);
        return { drawn };
    }

    return {
        /**
         * Resolves to what `draw({ type, width, height, pixels, uri, read })` does, which must
         * settle when its decoding ends. A `large` picture does not queue behind thumbnails.
         */
        async drawPicture(item, { large, signal }, draw) {
            if (isInLibrary(item)) return draw({ uri: item.thumbnail, pixels: item.pixels });
            if (!hasPicture(item)) throw new CodedError('preview_failed');
            const turn = large ? inTurn.large : inTurn.small;
            return (await turn(() => startWhenRoom(item, signal, draw))).drawn;
        },

        /** Whether an item whose bytes are in `format` (see `formatOf`) is one that this system draws. */
        isDrawable: async (item, format) =>
            previewKindOf(item) === 'image' &&
            Boolean(format) &&
            (DRAWN_EVERYWHERE.includes(format) || files.canDecode(format)),

        /** The start of a text file, or the `whole` of a saved message. */
        async text(item, { whole } = {}) {
            const limit = whole ? MAX_TEXT_BYTES : TEXT_EXCERPT_BYTES;
            const text = await withSource(files, item, (source) => textOf(source, limit));
            // UTF-16 with no byte order mark can be valid UTF-8. Its zero bytes give it away.
            if (!whole && text.includes('\0')) throw new CodedError('preview_not_text');
            return text;
        },
    };
}
