import { createEncrypting } from './encrypting.js';
import { createLibrary } from './library/library.js';
import { createOutbox } from './outbox.js';
import { createResult } from './result.js';
import { createSelection } from './selection.js';

export const SENDING_SERVICES = {
    selection: createSelection,
    outbox: createOutbox,
    result: createResult,
    encrypting: createEncrypting,
    library: createLibrary,
};

export const SENDING_FACE = {
    selection: ['store', 'audience', 'isOpen', 'remove', 'discard'],
    outbox: ['store'],
    result: ['store', 'isOpen', 'open', 'send', 'acceptGone', 'change', 'done', 'leave', 'remove'],
    encrypting: true,
    library: true,
};
