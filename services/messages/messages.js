import { utf8ToBytes } from '@noble/hashes/utils.js';
import { createStore } from 'zustand/vanilla';
import { CodedError, MAX_TEXT_BYTES, fromBase64Url } from '../../core/index.js';
import { afterAnswer, afterAttempt } from '../delivery.js';
import { isBlank } from '../names.js';
import { NOBODY, audienceActions } from '../people/audience.js';
import { senderKeysOf } from '../people/contacts.js';
import { publicKeysOf } from '../vault/records.js';
import { openMessages } from './threads.js';

const NO_MESSAGE = {
    draft: '',
    audience: NOBODY,
    writing: false,
    needsShowing: false,
    refusal: null,
    result: null,
    delivery: 'unsent',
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
 * and `refusal` why text was not taken into it. `needsShowing` asks for the draft's screen, because
 * text has arrived for it. `delivery` is that of this very draft, for this very audience.
 */
export function createMessages({ core, vault, session }) {
    const store = createStore(() => NO_MESSAGE);
    const { getState: state, setState: set } = store;
    const audience = audienceActions({
        vault,
        read: () => state().audience,
        // For other people, it has yet to go out.
        write: (choice) => set({ audience: choice, delivery: 'unsent' }),
    });
    // The draft as it was last encrypted, until it is edited.
    let sealed = null;

    function discard() {
        sealed = null;
        set(NO_MESSAGE);
    }

    // Once it is encrypted and on its way, the plaintext has no reason to outlive a lock.
    function afterLock() {
        const { draft, result, delivery } = state();
        const kept = result ?? (delivery === 'unconfirmed' && sealed);
        if (kept) set({ ...NO_MESSAGE, result: kept, delivery });
        else if (delivery !== 'unsent' || !draft) discard();
    }

    /** Text that is far too long never reaches the field, which would take minutes to draw it. */
    function setDraft(draft) {
        if (draft.length > MAX_TEXT_BYTES) set({ refusal: new CodedError('message_too_long') });
        else set({ draft, refusal: null, delivery: 'unsent' });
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
        discard,
        afterLock,
        afterErase: discard,
        enter: () => set({ writing: true, needsShowing: false }),
        askForScreen: () => set({ needsShowing: true }),

        /** The user goes on from the draft, having seen it. Throws if it cannot be encrypted. */
        checkDraft() {
            set({ needsShowing: false });
            checkDraft();
        },

        /** Leaves the draft, which is kept only if it has yet to go out. */
        leave() {
            const { draft, delivery } = state();
            if (delivery === 'sent' || !draft) discard();
            else set({ writing: false, needsShowing: false, refusal: null });
        },

        /** Takes text that another app sent, after anything typed that has yet to go out. */
        receive(text) {
            if (state().delivery === 'sent') discard();
            const { draft } = state();
            setDraft(draft ? `${draft}\n\n${text}` : text);
            set({ needsShowing: true });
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
            set({ result: sealed, delivery: 'unsent' });
        },

        /** Notes how copying or sharing the result ended: 'sent', 'unsent' or 'unconfirmed'. */
        noteDelivery(outcome) {
            const { result, delivery } = state();
            if (result) set({ delivery: afterAttempt(delivery, outcome) });
        },

        /** The user's word on a share that the system could not confirm. */
        answerDelivery: (wentThrough) =>
            set({ delivery: afterAnswer(state().delivery, wentThrough) }),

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
