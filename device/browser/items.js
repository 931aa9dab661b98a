import { inSlices } from '../../core/slices.js';

const PIECES = 16;
const PIECE_BYTES = 32 * 1024;
const COMPARED_AT_ONCE = 4;

const keys = new WeakMap();
/** By name, size and date: the different files that were chosen with them. */
const chosenBefore = new Map();

/** The first look at a file's size waits for the disk, so frames are let through in between. */
async function groupedByFacts(files) {
    const groups = new Map();
    await inSlices(files, (file) => {
        const facts = [file.name, file.size, file.lastModified].join('/');
        groups.set(facts, [...(groups.get(facts) ?? []), file]);
    });
    return groups;
}

/** All of a small file. Of a larger one, pieces spread from its first byte to its last. */
function sampleOf(file) {
    if (file.size <= PIECES * PIECE_BYTES) return file.arrayBuffer();
    const pieces = Array.from({ length: PIECES }, (_, index) => {
        const start = Math.floor(((file.size - PIECE_BYTES) * index) / (PIECES - 1));
        return file.slice(start, start + PIECE_BYTES);
    });
    return new Blob(pieces).arrayBuffer();
}

const readAlike = (...files) =>
    Promise.all(files.map(sampleOf)).then(
        (samples) => indexedDB.cmp(...samples) === 0,
        () => false,
    );

/** One choice holds no file twice, so each earlier file is matched once at most. */
async function recogniseAlike([facts, files]) {
    const known = chosenBefore.get(facts) ?? [];
    chosenBefore.set(facts, known);
    const unmatched = new Set(known);
    for (const file of files) {
        for (const earlier of unmatched) {
            if (!(await readAlike(file, earlier))) continue;
            keys.set(file, keys.get(earlier));
            unmatched.delete(earlier);
            break;
        }
        if (!keys.has(file)) keys.set(file, `${facts}/${known.push(file)}`);
    }
}

/**
 * Gives the files of one choice their keys. A browser does not say where a file is, and two from
 * one archive can agree in name, size and date, so those are told apart by their bytes.
 */
export async function recognise(files) {
    const groups = (await groupedByFacts(files)).entries();
    async function work() {
        for (const group of groups) await recogniseAlike(group);
    }
    await Promise.all(Array.from({ length: COMPARED_AT_ONCE }, work));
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
