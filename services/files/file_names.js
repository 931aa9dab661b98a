import { bytesToHex } from '@noble/hashes/utils.js';
import { stemOf } from '../../core/file_types.js';
import { randomBytes, shortenName } from '../../core/index.js';
import { HIDDEN, isBlank } from '../names.js';

const MAX_FILE_NAME_BYTES = 255;
const RESERVED_IN_PATHS = /[:*?"<>|]/g;
const CONTAINER_EXTENSION = '.dfx';

/** Names that a system acts on, where it should only store the file. */
const SPECIAL_NAMES = [
    // Hidden. On Android, `.nomedia` hides its whole folder and `.trashed-…` is deleted.
    /^(\.|~\$)/,
    // Windows reads a folder's settings from these, and hides them.
    /^(desktop\.ini|thumbs\.db)$/i,
    // Windows takes these for devices, whatever their extension.
    /^(con|prn|aux|nul|(com|lpt)[\d¹²³]|(conin|conout|clock)\$) *(\.|$)/i,
];

/** `name` with an ASCII `suffix` before its extension, its middle cut if it must be. */
function withSuffix(name, suffix) {
    const fitted = shortenName(name, MAX_FILE_NAME_BYTES - suffix.length);
    const dot = fitted.lastIndexOf('.');
    return dot > 0 ? fitted.slice(0, dot) + suffix + fitted.slice(dot) : fitted + suffix;
}

/** One path segment that any file system takes and shows, whatever `name` holds. */
export function safeFileName(name) {
    const lastSegment = name.split(/[/\\]/).pop();
    const cleaned = lastSegment
        .replace(HIDDEN, '')
        .replace(RESERVED_IN_PATHS, '_')
        .trim()
        .replace(/[.\s]+$/, '')
        // Linux's file managers hide a name that ends in a tilde.
        .replace(/~$/, '_');
    if (SPECIAL_NAMES.some((special) => special.test(cleaned))) {
        return shortenName(`_${cleaned}`, MAX_FILE_NAME_BYTES);
    }
    const fitted = shortenName(cleaned, MAX_FILE_NAME_BYTES);
    const stem = stemOf(fitted);
    return isBlank(stem) ? `file${fitted.slice(stem.length)}` : fitted;
}

/** `report.pdf.dfx` for one item, and `report.pdf +61.dfx` for 62. */
export function containerName(firstName, count) {
    const ending = (count > 1 ? ` +${count - 1}` : '') + CONTAINER_EXTENSION;
    return shortenName(safeFileName(firstName), MAX_FILE_NAME_BYTES - ending.length) + ending;
}

/** A name that says nothing, such as `7f3a9c21.dfx`. */
export const randomContainerName = () => bytesToHex(randomBytes(4)) + CONTAINER_EXTENSION;

/** Returns a function that gives each name back, numbered if it has been given before. */
export function createNumbering() {
    const taken = new Set();
    const nextNumbers = new Map();
    // Most phones' file systems ignore case, and Apple's ignores composition.
    const keyOf = (name) => name.normalize('NFC').toLowerCase();

    /**
     * Long names that differ can be the same once they are cut to make room for a number. So the
     * next number is kept for each cut name and count of digits, and none is tried twice.
     */
    function withFreeNumber(name) {
        for (let digits = 1; ; digits++) {
            const pattern = keyOf(withSuffix(name, ` (${'/'.repeat(digits)})`));
            let number = nextNumbers.get(pattern) ?? Math.max(2, 10 ** (digits - 1));
            while (number < 10 ** digits) {
                const numbered = withSuffix(name, ` (${number})`);
                nextNumbers.set(pattern, ++number);
                if (!taken.has(keyOf(numbered))) return numbered;
            }
        }
    }

    return (name) => {
        const free = taken.has(keyOf(name)) ? withFreeNumber(name) : name;
        taken.add(keyOf(free));
        return free;
    };
}
