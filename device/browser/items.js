const PIECE_BYTES = 2 * 1024 * 1024;

const keys = new WeakMap();
/** By name, size and date: the different files that were chosen with them. */
const chosenBefore = new Map();

const pieceOf = async (file, offset) =>
    new Uint8Array(await file.slice(offset, offset + PIECE_BYTES).arrayBuffer());

async function haveSameBytes(one, other) {
    for (let offset = 0; offset < one.size; offset += PIECE_BYTES) {
        const pieces = await Promise.all([one, other].map((file) => pieceOf(file, offset)));
        if (indexedDB.cmp(...pieces) !== 0) return false;
    }
    return true;
}

/**
 * Gives the files of one choice their keys. A browser does not say where a file is, and two from
 * one archive can agree in name, size and date: only equal bytes make one the same as an earlier.
 */
export async function recognise(files) {
    const taken = new Set();
    for (const file of files) {
        const facts = [file.name, file.size, file.lastModified].join('/');
        const earlier = chosenBefore.get(facts) ?? [];
        chosenBefore.set(facts, earlier);
        let same = null;
        for (const other of earlier) {
            if (same || taken.has(other)) continue;
            if (await haveSameBytes(file, other).catch(() => false)) same = other;
        }
        keys.set(file, same ? keys.get(same) : `${facts}/${earlier.push(file)}`);
        taken.add(same ?? file);
    }
}

/** A file that the user chose. It is read in place, and never ours to delete. */
export const itemOf = (file) => ({
    name: file.name,
    mime: file.type || null,
    size: file.size,
    key: keys.get(file),
    owned: false,
    needsCopy: false,
    file,
});
