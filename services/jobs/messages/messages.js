import { utf8ToBytes } from '@noble/hashes/utils.js';
import { createStore } from 'zustand/vanilla';
import { CodedError, MAX_TEXT_BYTES, fromBase64Url } from '../../../core/index.js';
import { isBlank } from '../../names.js';
import { NOBODY, audienceActions } from '../../people/audience.js';
import { senderKeysOf } from '../../people/contacts.js';
import { publicKeysOf } from '../../people/records.js';
import { openMessages } from './threads.js';

const NO_MESSAGE = {
    draft: '',
    audience: NOBODY,
    writing: false,
    refusal: null,
    result: null,
    delivery: null,
};

/** A decrypted message as a file. */
export const messageFile = (text) => ({
    name: 'message.txt',
    mime: 'text/plain',
    area: 'plain',
    bytes: utf8ToBytes(text),
});

/** An encrypted message as a file: the container that its text spells out. */
export const sealedMessageFile = (armored) => ({
    name: 'message.txt.dfx',
    bytes: fromBase64Url(armored.slice(armored.indexOf(':') + 1)),
});

/**
 * Text messages. The `draft`, its `audience` and its encrypted `result` live here, in memory only,
 * so that neither a lock nor going back loses them. `writing` says that the user is at the draft,
 * and `refusal` why text was not taken into it. `delivery` is 'shared' once this very draft has gone
 * out, 'unknown' if it may have, and otherwise null.
 */
export function createMessages({ core, vault, session }) {
    const store = createStore(() => NO_MESSAGE);
    const { getState: state, setState: set } = store;
    const audience = audienceActions({
        vault,
        read: () => state().audience,
        // For other people, it has yet to go out.
        write: (choice) => set({ audience: choice, delivery: null }),
    });
    // The draft as it was last encrypted, until it is edited.
    let sealed = null;

    function discard() {
        sealed = null;
        set(NO_MESSAGE);
    }

    // Once it is encrypted and on its way, the plaintext has no reason to outlive a lock.
    session.onLock(() => {
        const { draft, result, delivery } = state();
        const kept = result ?? (delivery === 'unknown' && sealed);
        if (kept) set({ ...NO_MESSAGE, result: kept, delivery });
        else if (delivery || !draft) discard();
    });
    vault.onErase(discard);

    /** Text that is far too long never reaches the field, which would take minutes to draw it. */
    function setDraft(draft) {
        if (draft.length > MAX_TEXT_BYTES) set({ refusal: new CodedError('message_too_long') });
        else set({ draft, refusal: null, delivery: null });
    }

    function checkDraft() {
        const { draft } = state();
        if (isBlank(draft)) throw new CodedError('empty_message');
        if (utf8ToBytes(draft).length > MAX_TEXT_BYTES) throw new CodedError('message_too_long');
        return draft;
    }

    return {
        store,
        audience,
        setDraft,
        checkDraft,
        discard,
        enter: () => set({ writing: true }),

        /** Leaves the draft, which is kept only if it has yet to go out. */
        leave() {
            const { draft, delivery } = state();
            if (delivery === 'shared' || !draft) discard();
            else set({ writing: false, refusal: null });
        },

        /** Takes text that another app sent, after anything typed that has yet to go out. */
        receive(text) {
            if (state().delivery === 'shared') discard();
            const { draft } = state();
            setDraft(draft ? `${draft}\n\n${text}` : text);
        },

        async encryptDraft() {
            const text = checkDraft();
            const { sender, recipients } = audience.confirm();
            const armored = await session.withKeys([sender], ([keys]) =>
                core.encryptText({ text, sender: keys, recipients: recipients.map(publicKeysOf) }),
            );
            sealed = {
                armored,
                sender: sender.fingerprint,
                recipients: recipients.map(({ fingerprint }) => fingerprint),
            };
            set({ result: sealed, delivery: null });
        },

        /** Notes how copying or sharing the result ended: 'shared', 'dismissed' or 'unknown'. */
        noteDelivery(outcome) {
            const { result, delivery } = state();
            if (result && outcome !== 'dismissed' && delivery !== 'shared') {
                set({ delivery: outcome });
            }
        },

        /** The user's word on a share that the system could not confirm. */
        answerDelivery: (wentThrough) => set({ delivery: wentThrough ? 'shared' : null }),

        backToDraft: () => (state().draft ? set({ result: null }) : discard()),

        /** Every message in `text`, as `openMessages` gives them. A lone failure is thrown. */
        async open(text) {
            const { identities, contacts } = vault.document();
            const opened = await session.withKeys(identities, (keySets) =>
                openMessages(core, { text, identities: keySets, contacts: senderKeysOf(contacts) }),
            );
            if (opened.length === 1 && opened[0].error) throw opened[0].error;
            return opened;
        },
    };
}
