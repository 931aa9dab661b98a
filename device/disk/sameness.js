/**
 * Tells when the same file has come twice. Each pick on iOS, and each arrival, is a new copy that
 * says nothing of its original, so two copies get the same `key` if their names and all their bytes
 * agree.
 */
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { File, FileMode } from 'expo-file-system';

import { createPause } from '../../core/slices.js';
import { quietly } from '../failure';

/** A read blocks the JavaScript thread, so long files are compared in blocks. */
const BLOCK_BYTES = 4 * 1024 * 1024;

/** The app's copies, by slot. */
const copies = new Map();

const looksLike = (copy, { size, name }) => size === copy.size && name === copy.name;

/** A native digest is far quicker than comparing in a phone's interpreter. */
async function nextDigest(handle) {
    const sum = await digest(CryptoDigestAlgorithm.SHA256, handle.readBytes(BLOCK_BYTES));
    return new Uint8Array(sum).join();
}

async function haveSameBytes(one, other) {
    const handles = [];
    const pause = createPause();
    try {
        [one, other].forEach(({ uri }) => handles.push(new File(uri).open(FileMode.ReadOnly)));
        for (let done = 0; done < one.size; done += BLOCK_BYTES) {
            await pause();
            const [ours, theirs] = await Promise.all(handles.map(nextDigest));
            if (ours !== theirs) return false;
        }
        return true;
    } finally {
        handles.forEach((handle) => handle.close());
    }
}

/** `copy` with the key of an earlier copy of the same file, or else with one of its own. */
export async function withKey(copy) {
    const keyed = { ...copy, key: copy.slot };
    for (const earlier of copies.values()) {
        if (looksLike(copy, earlier) && (await quietly(() => haveSameBytes(copy, earlier)))) {
            keyed.key = earlier.key;
            break;
        }
    }
    copies.set(copy.slot, keyed);
    return keyed;
}

export const forgetCopy = ({ slot }) => copies.delete(slot);
