import unhomoglyph from 'unhomoglyph';
import { BLANKS, INKLESS } from '../names.js';

// Letters that Unicode does not split into a base and an accent.
const PLAIN_LETTERS = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', ς: 'σ' };

/** Text with case, accents and width taken out, for comparing. */
const fold = (text) =>
    text
        .normalize('NFKD')
        .toLowerCase()
        .replace(INKLESS, '')
        .replace(/[łøđıßæœς]/g, (letter) => PLAIN_LETTERS[letter]);

// The library tries six thousand patterns on each character, so it is asked about each only once.
const prototypes = new Map();

function prototypeOf(character) {
    if (!prototypes.has(character)) prototypes.set(character, unhomoglyph(character));
    return prototypes.get(character);
}

/** Text with each character replaced by the one that it can be taken for (Unicode TS 39). */
const skeleton = (text) => Array.from(text.normalize('NFKD'), prototypeOf).join('');

/** Two readings, as case changes what a letter resembles: I is a capital i, and looks like l. */
export function readingsOf(name) {
    const letters = name.replace(BLANKS, '');
    return [fold(letters), fold(skeleton(letters))].map((text) => fold(skeleton(text)));
}

/** Someone else whose name looks the same. */
export function namesakeOf({ name, fingerprint }, records) {
    const wanted = readingsOf(name);
    return records.find(
        (other) =>
            other.fingerprint !== fingerprint &&
            readingsOf(other.name).some((reading) => wanted.includes(reading)),
    );
}

/** Returns a search over names and the start of fingerprints. */
export function searchIn(records) {
    let names;
    return (query) => {
        const words = fold(query).split(/\s+/).filter(Boolean);
        if (!words.length) return records;
        names ??= records.map((record) => fold(record.name));
        const digits = words.join('');
        return records.filter(
            (record, index) =>
                words.every((word) => names[index].includes(word)) ||
                (digits.length >= 4 && record.fingerprint.startsWith(digits)),
        );
    };
}

export function sortedByName(records, language) {
    const { compare } = new Intl.Collator(language);
    return [...records].sort((a, b) => compare(a.name, b.name));
}
