import { knownKeysIn } from './records.js';

import * as v from 'valibot';

const MAX_RECENT = 50;

const fingerprints = v.array(v.string());

/** `leftOut` counts those of last time's people who have since left the vault. */
const LastAudience = v.object({
    chosen: fingerprints,
    senderId: v.nullable(v.string()),
    leftOut: v.optional(v.number()),
});

const Preferences = v.object({
    sendAs: v.optional(v.picklist(['one', 'signal', 'mail', 'each']), 'one'),
    shareRealNames: v.optional(v.boolean(), false),
    lastAudience: v.optional(v.nullable(LastAudience), null),
    recentRecipients: v.optional(fingerprints, []),
    // Whether the contacts have changed since the last backup that left the app.
    contactsChanged: v.boolean(),
});

/**
 * The preferences from what was stored, if anything. In place of `contactsChanged`, release 1.2.0
 * stored a date, and took every contact that was added until then to be in a backup.
 */
export function preferencesFrom(stored, contacts) {
    const isBackedUp = ({ addedAt }) => Date.parse(addedAt) <= Date.parse(stored?.backedUpUntil);
    return v.parse(Preferences, { contactsChanged: !contacts.every(isBackedUp), ...stored });
}

export const withPreferences = (contents, changes) => ({
    ...contents,
    preferences: v.parse(Preferences, { ...contents.preferences, ...changes }),
});

/** The preferences with no mention of anyone who is not in the vault. */
export function prunedPreferences({ preferences, identities, contacts }) {
    const known = knownKeysIn({ identities, contacts });
    const stillKnown = (list) => list.filter((fingerprint) => known.has(fingerprint));
    const { lastAudience, recentRecipients } = preferences;

    function prunedAudience({ chosen, senderId, leftOut: before = 0 }) {
        const leftOut = before + chosen.filter((fingerprint) => !known.has(fingerprint)).length;
        return {
            chosen: stillKnown(chosen),
            senderId: identities.find(({ id }) => id === senderId)?.id ?? null,
            ...(leftOut > 0 && { leftOut }),
        };
    }

    return {
        ...preferences,
        lastAudience: lastAudience && prunedAudience(lastAudience),
        recentRecipients: stillKnown(recentRecipients).slice(0, MAX_RECENT),
    };
}
