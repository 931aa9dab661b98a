import { CodedError, MAX_RECIPIENTS } from '../../core/index.js';
import { defaultOf } from './identities.js';
import { withFingerprint } from './records.js';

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

/** The ways to change the audience that a job or a message keeps: `read` gives it, `write` sets it. */
export function audienceActions({ vault, read, write }) {
    const resolve = () => resolveAudience(read(), vault.document());

    function choose(chosen) {
        if (chosen.length > MAX_RECIPIENTS) throw new CodedError('too_many_recipients');
        write({ ...read(), chosen });
    }

    const without = (fingerprint) =>
        resolve()
            .recipients.map((recipient) => recipient.fingerprint)
            .filter((other) => other !== fingerprint);

    const include = (fingerprint) => choose([...without(fingerprint), fingerprint]);

    return {
        include,
        toggle: (fingerprint) =>
            read().chosen.includes(fingerprint)
                ? choose(without(fingerprint))
                : include(fingerprint),
        setSender: (senderId) => write({ ...read(), senderId }),

        /** The records to encrypt with, or the reason that nothing can be encrypted. */
        confirm() {
            const audience = resolve();
            if (!audience.sender) throw new CodedError('no_identity');
            if (!audience.recipients.length) throw new CodedError('no_recipients');
            return audience;
        },
    };
}
