import { refuseOtherText } from '../jobs/file_reading.js';
import { admit } from './contacts.js';
import { receivedName } from './records.js';

/** Other people's cards, before they become contacts. */
export function createCards({ core, vault }) {
    return {
        /** Reads a card for the user to look at before it is added. */
        inspect(text) {
            refuseOtherText(text, 'card');
            const decoded = core.decodeCard(text);
            const card = { ...decoded, name: receivedName(decoded) };
            return { card, existing: admit(card, vault.document()) };
        },
    };
}
