import { createMessages } from './messages.js';
import { createReading } from './reading.js';

export function createMessageServices({ core, vault, session, inbox, cards }) {
    const messages = createMessages({ core, vault, session, cards });
    return { messages, reading: createReading({ vault, session, cards, messages, inbox }) };
}

export const MESSAGES_FACE = { messages: true, reading: true };
