import { CodedError, MAX_FILE_BYTES, itemLength } from '../../../core/index.js';
import { inSlices } from '../../../core/slices.js';
import { withSource } from '../../files/item.js';
import { piecesOf } from './packing.js';
import { measureRoom } from './room.js';

/** A stretch of `source` as a source. The last is left open-ended, so that a file that grew is noticed. */
function stretchOf(source, { offset, size }) {
    const end = offset + size === source.size ? Infinity : size;
    return {
        size,
        read: (at, length) =>
            at < end ? source.read(offset + at, Math.min(length, end - at)) : new Uint8Array(),
    };
}

/**
 * Encrypts an input that is too large for one part, a piece a part. All come from one opening of
 * the item and are kept only together, so that no file is joined from two versions of itself.
 */
export async function sealInPieces({ files, tempFiles }, writer, input, run) {
    const { meter, signal } = run;
    const written = [];

    function piecesIn(source) {
        const { size } = source;
        const whole = { offset: 0, size, meta: writer.wholeMeta(input, source) };
        // Its size may have been only a guess.
        if (itemLength(whole) <= writer.capacity) return [whole];
        return piecesOf({ size, meta: writer.splitMeta(input, source) }, writer.capacity);
    }

    async function writePieces(source) {
        if (source.size > MAX_FILE_BYTES) throw new CodedError('too_large');
        meter.resize(source.size);
        const pieces = [];
        let needed = 0;
        await inSlices(piecesIn(source), (piece) => {
            pieces.push(piece);
            needed += writer.fileLength(itemLength(piece));
        });
        const shortage = (await measureRoom(files))(needed);
        if (shortage) throw shortage;

        for (const piece of pieces) {
            const items = [{ source: stretchOf(source, piece), meta: piece.meta }];
            const onProgress = (done) => meter.advance(piece.offset + done);
            written.push(await writer.write(items, { onProgress }));
        }
        return source.name;
    }

    try {
        meter.begin(input);
        const name = await withSource(files, input.item, writePieces, signal);
        meter.finish();
        await writer.keep(written, [input], name);
    } catch (error) {
        await tempFiles.removeAll(written);
        run.failed([input], error);
    }
}
