// Letters that Unicode does not split into a base and an accent.
const PLAIN_LETTERS = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', ς: 'σ' };

/** Text with case, accents and width taken out, for comparing. */
export const fold = (text) =>
    text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\p{M}\p{Cf}]/gu, '')
        .replace(/[łøđıßæœς]/g, (letter) => PLAIN_LETTERS[letter]);

/** Someone else who goes by the same name. */
export function namesakeOf({ name, fingerprint }, records) {
    const wanted = fold(name);
    return records.find(
        (other) => other.fingerprint !== fingerprint && fold(other.name) === wanted,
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
