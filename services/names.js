import mime from 'mime';
import { CodedError, isValidName, shortenName } from '../core/index.js';

export const UNKNOWN_TYPE = 'application/octet-stream';

// File systems take 255 bytes. The rest is room for a number, ".dfx" and a second number on saving.
const MAX_FILE_NAME_BYTES = 232;

// Controls, direction marks and blanks with no width. Joiners stay: emoji and Persian need them.
const HIDDEN = /[\p{Cc}\p{Cs}\p{Bidi_Control}\u00ad\u200b\u2028\u2029\u2060-\u2064\ufeff]/gu;
const RESERVED_IN_PATHS = /[:*?"<>|]/g;
const MEDIA_TYPE = /^[a-z0-9][\w.+-]*\/[a-z0-9][\w.+-]*$/;

/** A name as one line that cannot reorder or hide the text around it. */
export const visibleName = (name) => name.replace(/\s+/g, ' ').replace(HIDDEN, '').trim();

/** The name that the user typed for an identity or contact, or a refusal. */
export function checkedName(typed) {
    const name = visibleName(typed);
    if (!isValidName(name)) throw new CodedError('invalid_name');
    return name;
}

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

/** The type that other apps will act on: the extension's, and only failing that the claimed one. */
export function typeOf(name, claimed) {
    const byExtension = name.includes('.') ? mime.getType(name) : null;
    return byExtension ?? (isMediaType(claimed) ? claimed.toLowerCase() : UNKNOWN_TYPE);
}

export const isMediaType = (text) => text?.length <= 255 && MEDIA_TYPE.test(text.toLowerCase());

export function kindOf(type) {
    if (type?.startsWith('image/')) return 'photo';
    return type?.startsWith('video/') ? 'video' : 'file';
}
