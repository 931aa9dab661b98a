import { utf8ToBytes } from '@noble/hashes/utils.js';
import { createStore } from 'zustand/vanilla';
import { CodedError, MAX_TEXT_BYTES } from '../../core/index.js';
import { NOBODY, audienceActions } from '../people/audience.js';
import { senderKeysOf } from '../people/contacts.js';
import { refuseOtherText } from './file_reading.js';
import { publicKeysOf } from '../people/records.js';

/** A decrypted message as a file. */
export const messageFile = (text) => ({
    name: 'message.txt',
    mime: 'text/plain',
    area: 'plain',
    bytes: utf8ToBytes(text),
});

/**
 * Text messages. The `draft` and its encrypted `result` live here, in memory only, so that neither
 * a lock nor going back loses what was typed.
 */
export function createMessages({ core, vault, session }) {
    const store = createStore(() => ({ draft: '', audience: NOBODY, result: null, sent: false }));
    const audience = audienceActions({
        vault,
        read: () => store.getState().audience,
        write: (choice) => store.setState({ audience: choice }),
    });

    // Once it is encrypted, the plaintext has no reason to outlive a lock.
    session.onLock(() => store.getState().result && store.setState({ draft: '' }));

    function checkDraft() {
        const { draft } = store.getState();
        if (!draft) throw new CodedError('empty_message');
        if (draft.length > MAX_TEXT_BYTES || utf8ToBytes(draft).length > MAX_TEXT_BYTES) {
            throw new CodedError('message_too_long');
        }
        return draft;
    }

    return {
        store,
        audience,
        checkDraft,
        resetAudience: () => store.setState({ audience: NOBODY }),
        setDraft: (draft) => store.setState({ draft }),
        markSent: () => store.setState({ sent: true }),
        dropResult: ({ withDraft }) =>
            store.setState(({ draft }) => ({ result: null, draft: withDraft ? '' : draft })),

        /** Takes text that another app sent, after anything already typed. */
        receive: (text) =>
            store.setState(({ draft }) => ({ draft: draft ? `${draft}\n\n${text}` : text })),

        async encryptDraft() {
            const text = checkDraft();
            const { sender, recipients } = audience.confirm();
            const armored = await session.withKeys([sender], ([keys]) =>
                core.encryptText({ text, sender: keys, recipients: recipients.map(publicKeysOf) }),
            );
            const recipientNames = recipients.map(({ name }) => name);
            store.setState({ result: { armored, recipientNames }, sent: false });
        },

        async open(text) {
            refuseOtherText(text, 'message');
            const { identities, contacts } = vault.document();
            return session.withKeys(identities, (keySets) =>
                core.decryptText({ text, identities: keySets, contacts: senderKeysOf(contacts) }),
            );
        },
    };
}
