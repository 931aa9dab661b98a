import { fingerprintGroups } from '../vault/records.js';
import { namesakeOf } from './search.js';

const SHORT_GROUPS = 2;

/** Tells apart the people in the vault whose names look the same. */
export function createNamesakes({ identities, contacts }) {
    const everyone = [...identities, ...contacts];
    const namesakesOf = (person) => everyone.filter((other) => namesakeOf(person, [other]));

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
            const others = namesakesOf(contact);
            return contacts
                .slice(place + 1)
                .filter((other) => others.includes(other))
                .pop();
        },
    };
}
