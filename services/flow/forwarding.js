import { requireTurn } from '../in_turn.js';
import { chosenIn } from '../receiving/passing_on.js';

const borrowed = ({ file, name, sentMime: mime }) => ({ ...file, name, mime, isBorrowed: true });

/** "Encrypt for someone": a selection that borrows the plaintext of what is on Decrypted. */
export function createForwarding({ inbox, selection, result, opened }) {
    // Whatever clears Decrypted ends the selection too. Files that the user added to it wait their turn.
    opened.store.subscribe(({ items }) => {
        if (items.length || !selection.isBorrowing()) return;
        if (!selection.isOpen()) return selection.end();
        const added = selection.takeItems().filter(({ isBorrowed }) => !isBorrowed);
        if (added.length) inbox.add([{ type: 'encrypt', items: added }]);
    });

    // Decrypted can lie under Result only after a forwarding, and Home is one Back from any result.
    result.store.subscribe(({ entryId }, before) => {
        if (before.entryId && !entryId && !selection.isOpen() && opened.isOpen()) opened.leave();
    });

    return {
        /** Selects the item `id` or, with none, those that Share would send. */
        async start(id) {
            requireTurn(!selection.store.getState().inputs.length);
            const items = chosenIn(opened.store.getState(), 'share', id);
            await selection.add(items.map(borrowed));
        },
    };
}
