import { bytesToHex } from '@noble/hashes/utils.js';
import { randomBytes, shortenName } from '../../core/index.js';
import { HIDDEN } from '../names.js';

const MAX_FILE_NAME_BYTES = 255;
const RESERVED_IN_PATHS = /[:*?"<>|]/g;
const CONTAINER_EXTENSION = '.dfx';

/** `name` with an ASCII `suffix` before its extension, its middle cut if it must be. */
function withSuffix(name, suffix) {
    const fitted = shortenName(name, MAX_FILE_NAME_BYTES - suffix.length);
    const dot = fitted.lastIndexOf('.');
    return dot > 0 ? fitted.slice(0, dot) + suffix + fitted.slice(dot) : fitted + suffix;
}

/** One path segment that any file system takes, whatever `name` holds. */
export function safeFileName(name) {
    const lastSegment = name.split(/[/\\]/).pop();
    const cleaned = lastSegment.replace(HIDDEN, '').replace(RESERVED_IN_PATHS, '_').trim();
    return shortenName(cleaned, MAX_FILE_NAME_BYTES).replace(/[. ]+$/, '') || 'file';
}

/** `report.pdf.dfx` for one item, and `report.pdf +61.dfx` for 62. */
export function containerName(firstName, count) {
    const ending = (count > 1 ? ` +${count - 1}` : '') + CONTAINER_EXTENSION;
    return shortenName(safeFileName(firstName), MAX_FILE_NAME_BYTES - ending.length) + ending;
}

/** A name that says nothing, such as `7f3a9c21.dfx`. */
export const randomContainerName = () => bytesToHex(randomBytes(4)) + CONTAINER_EXTENSION;

/**
 * Returns a function that gives each name back, numbered if another owner has it. An owner that
 * asks again gets the name it had.
 */
export function createNumbering() {
    const lastNumber = new Map();
    const given = new Map();
    // Most phones' file systems ignore case, and Apple's ignores composition.
    const keyOf = (name) => name.normalize('NFC').toLowerCase();

    return (name, owner) => {
        if (given.has(owner)) return given.get(owner);
        let number = lastNumber.get(keyOf(name)) ?? 1;
        let free = name;
        while (lastNumber.has(keyOf(free))) free = withSuffix(name, ` (${++number})`);
        lastNumber.set(keyOf(free), 1).set(keyOf(name), number);
        given.set(owner, free);
        return free;
    };
}
