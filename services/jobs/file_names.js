import { shortenName } from '../../core/index.js';
import { HIDDEN } from '../names.js';

// File systems take 255 bytes. The rest is room for a number, ".dfx" and a second number on saving.
const MAX_FILE_NAME_BYTES = 232;

const RESERVED_IN_PATHS = /[:*?"<>|]/g;

/** One path segment that any file system takes, whatever `name` holds. */
export function safeFileName(name) {
    const lastSegment = name.split(/[/\\]/).pop();
    const cleaned = lastSegment.replace(HIDDEN, '').replace(RESERVED_IN_PATHS, '_').trim();
    return shortenName(cleaned, MAX_FILE_NAME_BYTES).replace(/[. ]+$/, '') || 'file';
}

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
        const dot = name.lastIndexOf('.');
        const cut = dot > 0 ? dot : name.length;
        let number = lastNumber.get(keyOf(name)) ?? 1;
        let free = name;
        while (lastNumber.has(keyOf(free))) {
            free = `${name.slice(0, cut)} (${++number})${name.slice(cut)}`;
        }
        lastNumber.set(keyOf(free), 1).set(keyOf(name), number);
        given.set(owner, free);
        return free;
    };
}
