import { fingerprintGroups } from '../vault/records.js';
import { readingsOfRecord } from './search.js';

const SHORT_GROUPS = 2;

function groupedByReading(people) {
    const groups = new Map();
    for (const person of people) {
        for (const reading of readingsOfRecord(person)) {
            if (!groups.has(reading)) groups.set(reading, new Set());
            groups.get(reading).add(person);
        }
    }
    return groups;
}

/** Tells apart the people in the vault whose names look the same. */
export function createNamesakes({ identities, contacts }) {
    let byReading;

    function namesakesOf(person) {
        byReading ??= groupedByReading([...identities, ...contacts]);
        return readingsOfRecord(person)
            .flatMap((reading) => [...(byReading.get(reading) ?? [])])
            .filter(({ fingerprint }) => fingerprint !== person.fingerprint);
    }

    return {
        /**
         * The start of the person's fingerprint if they have a namesake, or else null. It is longer
         * than the short fingerprint where a namesake has the same one.
         */
        tagOf(person) {
            const others = namesakesOf(person);
            if (!others.length) return null;
            const groups = fingerprintGroups(person.fingerprint);
            const isShared = (count) =>
                others.some(({ fingerprint }) =>
                    fingerprint.startsWith(groups.slice(0, count).join('')),
                );
            let count = SHORT_GROUPS;
            while (isShared(count)) count += 1;
            return groups.slice(0, count).join(' ');
        },

        /** The last contact of this contact's name that was added after it, if there is one. */
        newerOf(contact) {
            const place = contacts.indexOf(contact);
            if (place < 0) return undefined;
            const newest = Math.max(...namesakesOf(contact).map((one) => contacts.indexOf(one)));
            return newest > place ? contacts[newest] : undefined;
        },
    };
}
