// The rules for a part's metas, written a second time from the format's description.

export const PART = { set: new Uint8Array(16).fill(7), number: 2, index: 1, count: 3 };
export const PIECE = { name: 'clip.mp4', mime: 'video/mp4', size: 100, kind: 'video', offset: 30 };

const isWhole = (value, least, most) => Number.isInteger(value) && least <= value && value <= most;
const isText = (value, most) => typeof value === 'string' && Buffer.byteLength(value) <= most;
const distinct = (values) => new Set(values).size;

const hasSoundPart = ({ part }) =>
    part?.set instanceof Uint8Array &&
    part.set.length === 16 &&
    isWhole(part.number, 1, 1e6) &&
    isWhole(part.count, 1, 1e6) &&
    isWhole(part.index, 0, 1e6) &&
    part.index < part.count;

const hasSoundPiece = ({ size, piece }) =>
    isText(piece?.name, 1024) &&
    isText(piece.mime, 255) &&
    ['file', 'photo', 'video', 'text'].includes(piece.kind) &&
    isWhole(piece.size, 0, 2 ** 32) &&
    isWhole(piece.offset, 0, 2 ** 32) &&
    size > 0 &&
    piece.offset + size <= piece.size;

/** Whether a reader takes a container with these metas, as far as `part` and `piece` decide it. */
export function isSoundPart(metas) {
    const hasPiece = metas.some((meta) => 'piece' in meta);
    if (!metas.some((meta) => 'part' in meta)) return !hasPiece;
    return (
        metas.every(hasSoundPart) &&
        distinct(metas.map(({ part }) => `${part.set} ${part.number} ${part.count}`)) === 1 &&
        distinct(metas.map(({ part }) => part.index)) === metas.length &&
        (!hasPiece || (metas.length === 1 && hasSoundPiece(metas[0])))
    );
}
