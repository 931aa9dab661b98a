import { createMessages } from './messages.js';
import { createReading } from './reading.js';

export const MESSAGES_SERVICES = { messages: createMessages, reading: createReading };

export const MESSAGES_FACE = { messages: true, reading: true };
