import { createDecrypting } from './decrypting.js';
import { createOpened } from './opened.js';
import { createPassingOn } from './passing_on.js';
import { createReceived } from './received.js';

export function createReceivingServices(earlier) {
    const { core, files, vault, session, tempFiles, inbox, previews, run, waysOut } = earlier;
    const storing = { core, files, vault, session, tempFiles };
    const received = createReceived(storing);
    const opened = createOpened({ vault, tempFiles, run, received });
    return {
        received,
        opened,
        decrypting: createDecrypting({ ...storing, inbox, previews, run, received, opened }),
        passingOn: createPassingOn({ files, tempFiles, run, waysOut, received, opened }),
    };
}

export const RECEIVING_FACE = {
    received: ['store'],
    opened: ['store', 'isOpen', 'tick', 'leave', 'discard'],
    decrypting: ['openEntry', 'openStrays', 'again'],
    passingOn: true,
};
