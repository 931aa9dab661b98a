import * as v from 'valibot';
import { DateText } from './stored.js';

const MAX_RECENT = 50;

const fingerprints = v.array(v.string());

/** `leftOut` counts those of last time's people who have since left the vault. */
const LastAudience = v.object({
    chosen: fingerprints,
    senderId: v.nullable(v.string()),
    leftOut: v.optional(v.number()),
});

const ENTRIES = {
    sendAs: v.optional(v.picklist(['one', 'signal', 'mail', 'each']), 'one'),
    shareRealNames: v.optional(v.boolean(), false),
    lastAudience: v.optional(v.nullable(LastAudience), null),
    recentRecipients: v.optional(fingerprints, []),
    // Every contact that was added up to this time is in some backup.
    backedUpUntil: v.optional(v.nullable(DateText), null),
};

export const Preferences = v.object(ENTRIES);

export const DEFAULT_PREFERENCES = v.parse(Preferences, {});

/** The preferences with no mention of anyone who is not in the vault. */
export function prunedPreferences({ preferences, identities, contacts }) {
    const known = new Set([...identities, ...contacts].map(({ fingerprint }) => fingerprint));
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
