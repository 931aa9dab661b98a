import { createDecrypting } from './decrypting.js';
import { createOpened } from './opened.js';
import { createPassingOn } from './passing_on.js';
import { createReceived } from './received.js';

export const RECEIVING_SERVICES = {
    received: createReceived,
    opened: createOpened,
    decrypting: createDecrypting,
    passingOn: createPassingOn,
};

export const RECEIVING_FACE = {
    received: ['store'],
    opened: ['store', 'isOpen', 'tick', 'leave', 'discard'],
    decrypting: ['openEntry', 'openStrays', 'again'],
    passingOn: true,
};
