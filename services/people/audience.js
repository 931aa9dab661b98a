import { createStore } from 'zustand/vanilla';
import { CodedError, MAX_RECIPIENTS } from '../../core/index.js';
import { defaultOf } from './identities.js';
import { withFingerprint } from './records.js';

const NOBODY = { chosen: [], senderId: null };

/** The records behind a choice. The sender is the default identity until another is picked. */
export function resolveAudience({ chosen, senderId }, { identities, contacts }) {
    const everyone = [...identities, ...contacts];
    return {
        sender: identities.find(({ id }) => id === senderId) ?? defaultOf(identities),
        recipients: chosen.map((one) => withFingerprint(everyone, one)).filter(Boolean),
        includesSelf: identities.some(({ fingerprint }) => chosen.includes(fingerprint)),
    };
}

/** Who the files or text being prepared are for, by fingerprint, and who they are from. */
export function createAudience({ vault }) {
    const store = createStore(() => NOBODY);
    const resolve = () => resolveAudience(store.getState(), vault.document());

    return {
        store,
        reset: () => store.setState(NOBODY),
        setSender: (senderId) => store.setState({ senderId }),

        toggle(fingerprint) {
            const before = resolve().recipients.map((recipient) => recipient.fingerprint);
            const chosen = before.includes(fingerprint)
                ? before.filter((other) => other !== fingerprint)
                : [...before, fingerprint];
            if (chosen.length > MAX_RECIPIENTS) throw new CodedError('too_many_recipients');
            store.setState({ chosen });
        },

        /** The choice as it stands, or the reason that nothing can be encrypted with it. */
        confirm() {
            const audience = resolve();
            if (!audience.sender) throw new CodedError('no_identity');
            if (!audience.recipients.length) throw new CodedError('no_recipients');
            return audience;
        },
    };
}
