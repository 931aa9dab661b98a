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

/** The two ways that a name can be read. Case matters to looks: I is a capital i, but looks like l. */
function readingsOf(name) {
    const letters = name.replace(BLANKS, '');
    return [fold(letters), fold(skeleton(letters))].map((text) => fold(skeleton(text)));
}

/** Records never change, and a restore compares hundreds of them with hundreds of others. */
function oncePerRecord(readName) {
    const known = new WeakMap();
    return (record) => {
        if (!known.has(record)) known.set(record, readName(record.name));
        return known.get(record);
    };
}

export const readingsOfRecord = oncePerRecord(readingsOf);

/** A name's runs of letters and digits or, if it has none, the whole name. */
const partsOfName = oncePerRecord((name) => fold(name).match(/[\p{L}\p{N}]+/gu) ?? [name]);

/** Whether every word of one person's name is in the other's, as "Carol" is in "Carol (dentist)". */
export const isNamedWithin = (person, other) =>
    partsOfName(person).every((part) => partsOfName(other).includes(part));

/** Someone among `records` whose name looks the same as this person's, and whose key differs. */
export function namesakeOf(person, records) {
    const wanted = readingsOfRecord(person);
    return records.find(
        (other) =>
            readingsOfRecord(other).some((reading) => wanted.includes(reading)) &&
            other.fingerprint !== person.fingerprint,
    );
}

// Unicode counts the apostrophes of Ukrainian and Hawaiian as letters.
const PUNCTUATION = /[\p{P}`\u02bb\u02bc]/gu;

const wordsOf = (text) => fold(text).replace(PUNCTUATION, '').split(/\s+/).filter(Boolean);

/**
 * Returns a search over names and the start of fingerprints. It gives first the names that have
 * the typed words, then those whose words begin with them, and then those that merely hold them.
 */
export function searchIn(records) {
    let names;
    return (query) => {
        const typed = wordsOf(query);
        if (!typed.length) return records;
        names ??= records.map((record) => wordsOf(record.name));
        const matching = (fits) =>
            records.filter((_, index) =>
                typed.every((part) => names[index].some((word) => fits(word, part))),
            );
        const digits = typed.join('');
        const found = new Set([
            ...matching((word, part) => word === part),
            ...matching((word, part) => word.startsWith(part)),
            ...matching((word, part) => word.includes(part)),
            ...records.filter((one) => digits.length >= 4 && one.fingerprint.startsWith(digits)),
        ]);
        return [...found];
    };
}

export function sortedByName(records, language) {
    const { compare } = new Intl.Collator(language);
    return [...records].sort((a, b) => compare(a.name, b.name));
}
