import { utf8ToBytes } from '@noble/hashes/utils.js';
import { createStore } from 'zustand/vanilla';
import { CodedError, MAX_TEXT_BYTES, MESSAGE_PREFIX, fromBase64Url } from '../../core/index.js';
import { afterAnswer, afterAttempt } from '../delivery.js';
import { containerName, randomContainerName } from '../files/file_names.js';
import { isBlank } from '../names.js';
import { NOBODY, audienceActions } from '../people/audience.js';
import { senderKeysOf } from '../people/contacts.js';
import { publicKeysOf } from '../vault/records.js';
import { openMessages, proveSenders } from './threads.js';

const NO_MESSAGE = {
    draft: '',
    audience: NOBODY,
    writing: false,
    needsShowing: false,
    refusal: null,
    result: null,
    delivery: 'unsent',
    wasSent: false,
};

const UNSENT = { delivery: 'unsent', wasSent: false };

export const MESSAGE_FILE_NAME = 'message.txt';

/** A decrypted message as a file. */
export const messageFile = (text) => ({
    name: MESSAGE_FILE_NAME,
    mime: 'text/plain',
    area: 'plain',
    bytes: utf8ToBytes(text),
});

/**
 * Text messages. The `draft`, its `audience` and its encrypted `result` live here, in memory only,
 * so that neither a lock nor going back loses them. `writing` says that the user is at the draft,
 * and `refusal` why text was not taken into it. `needsShowing` asks for the draft's screen, because
 * text has arrived for it.
 *
 * `delivery` is that of this very draft, for this very audience. A draft that is on screen again
 * is unsent; `wasSent` then decides only whether it is kept if the user leaves it unchanged.
 */
export function createMessages({ core, vault, session, cards }) {
    const store = createStore(() => NO_MESSAGE);
    const { getState: state, setState: set } = store;
    const audience = audienceActions({
        vault,
        read: () => state().audience,
        write: (choice) => set({ audience: choice, ...UNSENT }),
    });

    const discard = () => set(NO_MESSAGE);

    // While its result is on screen, the plaintext has no reason to outlive a lock.
    function afterLock() {
        const { draft, result, delivery } = state();
        if (result) set({ ...NO_MESSAGE, result, delivery });
        else if (!draft) discard();
    }

    /** Text that is far too long never reaches the field, which would take minutes to draw it. */
    function setDraft(draft) {
        if (draft.length > MAX_TEXT_BYTES) set({ refusal: new CodedError('message_too_long') });
        else set({ draft, refusal: null, ...UNSENT });
    }

    /** Runs `task({ identities, contacts })` with the keys that open messages and prove senders. */
    function withReadingKeys(task) {
        const { identities, contacts } = vault.document();
        return session.withKeys(identities, (keySets) =>
            task({ identities: keySets, contacts: senderKeysOf(contacts) }),
        );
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
        askForScreen: () => set({ needsShowing: true }),

        /** The draft comes on screen. */
        enter: () =>
            set(({ delivery, wasSent }) => ({
                writing: true,
                needsShowing: false,
                delivery: 'unsent',
                wasSent: wasSent || delivery === 'sent',
            })),

        /** For Continue on the draft's screen. Throws if the draft cannot be encrypted. */
        checkDraft() {
            set({ needsShowing: false });
            checkDraft();
        },

        /** Leaves the draft, which is kept only if it has yet to go out. */
        leave() {
            const { draft, wasSent } = state();
            if (wasSent || !draft) discard();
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
            const result = {
                armored,
                hiddenName: randomContainerName(),
                sender: sender.fingerprint,
                recipients: recipients.map(({ fingerprint }) => fingerprint),
            };
            set({ result, ...UNSENT });
        },

        /** The result as a file: the container that its text spells out, named as any shared file is. */
        resultFile() {
            const { armored, hiddenName } = state().result;
            const { shareRealNames } = vault.document().preferences;
            return {
                name: shareRealNames ? containerName(MESSAGE_FILE_NAME, 1) : hiddenName,
                bytes: fromBase64Url(armored.slice(MESSAGE_PREFIX.length)),
            };
        },

        /** Notes how copying or sharing the result ended: 'sent', 'unsent' or 'unconfirmed'. */
        noteDelivery(outcome) {
            const { result, delivery } = state();
            if (result) set({ delivery: afterAttempt(delivery, outcome) });
        },

        /** Takes the user's answer about a share that the system could not confirm. */
        answerDelivery: (wentThrough) =>
            set({ delivery: afterAnswer(state().delivery, wentThrough) }),

        backToDraft: () => (state().draft ? set({ result: null }) : discard()),

        /**
         * Opens a text. Resolves to its `messages`, as `openMessages` gives them, and to the `cards`
         * beside them, as `cards.unknownIn` does.
         */
        async open(text) {
            const messages = await withReadingKeys((keys) => openMessages(core, { ...keys, text }));
            return { messages, cards: cards.unknownIn(text) };
        },

        /** Brings a result of `open` up to date with the contacts that were added since. */
        async reopen(opened) {
            const messages = await withReadingKeys((keys) =>
                proveSenders(core, { ...keys, messages: opened.messages }),
            );
            return { messages, cards: cards.stillUnknown(opened.cards) };
        },
    };
}
