import { CodedError, MAX_RECIPIENTS } from '../../core/index.js';
import { defaultOf } from './identities.js';
import { withFingerprint } from '../vault/records.js';

/**
 * An audience says who something is for, by fingerprint, and which identity it is from. An audience
 * that the user has not touched is this very object.
 */
export const NOBODY = { chosen: [], senderId: null };

/**
 * The vault's records for an audience. The sender is the default identity until one is chosen, and
 * there is none if the chosen one has been deleted.
 */
export function resolveAudience({ chosen, senderId }, { identities, contacts }) {
    const everyone = [...identities, ...contacts];
    return {
        sender: senderId ? identities.find(({ id }) => id === senderId) : defaultOf(identities),
        recipients: chosen.map((one) => withFingerprint(everyone, one)).filter(Boolean),
        includesSelf: identities.some(({ fingerprint }) => chosen.includes(fingerprint)),
    };
}

/** The audience after "Same as last time". A sender who is already chosen stays. */
export const repeated = (current, last) => ({
    chosen: last.chosen,
    senderId: current.senderId ?? last.senderId,
});

/** Everyone who can be chosen, once each. `first` has recent recipients and the user's identities. */
export function candidatesOf({ identities, contacts, recentRecipients }) {
    // A contact's keys may have been restored as an identity since.
    const others = contacts.filter(({ fingerprint }) => !withFingerprint(identities, fingerprint));
    const everyone = [...identities, ...others];
    const recent = recentRecipients.map((one) => withFingerprint(everyone, one)).filter(Boolean);
    const first = new Set([...recent, ...identities]);
    return { first: [...first], rest: others.filter((contact) => !first.has(contact)) };
}

const fingerprintsOf = (records) => records.map(({ fingerprint }) => fingerprint);

/** The ways to change a selection's or a message's audience, which `read` gives and `write` sets. */
export function audienceActions({ vault, read, write }) {
    const resolve = () => resolveAudience(read(), vault.document());

    function choose(chosen) {
        if (chosen.length > MAX_RECIPIENTS) throw new CodedError('too_many_recipients');
        write({ ...read(), chosen });
    }

    const without = (fingerprint) =>
        fingerprintsOf(resolve().recipients).filter((other) => other !== fingerprint);

    const include = (fingerprint) => choose([...without(fingerprint), fingerprint]);

    function remember({ sender, recipients }) {
        const chosen = fingerprintsOf(recipients);
        const { recentRecipients } = vault.document().preferences;
        // Only a shortcut depends on this, so a failed write must not stop the encryption.
        vault
            .prefer({
                lastAudience: { chosen, senderId: sender.id },
                recentRecipients: [...new Set([...chosen, ...recentRecipients])],
            })
            .catch(() => {});
    }

    return {
        include,
        toggle: (fingerprint) =>
            read().chosen.includes(fingerprint)
                ? choose(without(fingerprint))
                : include(fingerprint),
        setSender: (senderId) => write({ ...read(), senderId }),

        repeatLast() {
            const { lastAudience } = vault.document().preferences;
            if (lastAudience) write(repeated(read(), lastAudience));
        },

        /** Returns the records to encrypt with and remembers them, or throws what is missing. */
        confirm() {
            const audience = resolve();
            if (!vault.document().identities.length) throw new CodedError('no_identity');
            if (!audience.sender) throw new CodedError('sender_deleted');
            if (!audience.recipients.length) throw new CodedError('no_recipients');
            remember(audience);
            return audience;
        },
    };
}
