import { CodedError, MAX_RECIPIENTS } from '../../core/index.js';
import { defaultOf } from './identities.js';
import { withFingerprint } from '../vault/records.js';

/** An audience: who something is for, by fingerprint, and which identity it is from. */
export const NOBODY = { chosen: [], senderId: null };

/** The records behind an audience. The sender is the default identity until another is picked. */
export function resolveAudience({ chosen, senderId }, { identities, contacts }) {
    const everyone = [...identities, ...contacts];
    return {
        sender: identities.find(({ id }) => id === senderId) ?? defaultOf(identities),
        recipients: chosen.map((one) => withFingerprint(everyone, one)).filter(Boolean),
        includesSelf: identities.some(({ fingerprint }) => chosen.includes(fingerprint)),
    };
}

/** Everyone who can be chosen, once each: `first` the recent ones and one's own identities. */
export function candidatesOf({ identities, contacts, recentRecipients }) {
    // A contact's keys may have been restored as an identity since.
    const others = contacts.filter(({ fingerprint }) => !withFingerprint(identities, fingerprint));
    const everyone = [...identities, ...others];
    const recent = recentRecipients.map((one) => withFingerprint(everyone, one)).filter(Boolean);
    const first = new Set([...recent, ...identities]);
    return { first: [...first], rest: others.filter((contact) => !first.has(contact)) };
}

const fingerprintsOf = (records) => records.map(({ fingerprint }) => fingerprint);

/** The ways to change the audience that a job or a message keeps: `read` gives it, `write` sets it. */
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
        repeatLast: () => write(vault.document().preferences.lastAudience ?? NOBODY),

        /** The records to encrypt with, remembered for next time, or why there are none. */
        confirm() {
            const audience = resolve();
            if (!audience.sender) throw new CodedError('no_identity');
            if (!audience.recipients.length) throw new CodedError('no_recipients');
            remember(audience);
            return audience;
        },
    };
}
