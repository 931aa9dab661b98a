import { createEncrypting } from './encrypting.js';
import { createLibrary } from './library/library.js';
import { createOutbox } from './outbox.js';
import { createResult } from './result.js';
import { createSelection } from './selection.js';

export function createSendingServices(earlier) {
    const { core, files, photos, vault, session, autoLock, tempFiles, run, waysOut } = earlier;
    const storing = { core, files, vault, session, tempFiles };
    const selection = createSelection({ vault, tempFiles, run });
    const outbox = createOutbox(storing);
    const result = createResult({ files, vault, session, run, waysOut, selection, outbox });
    return {
        selection,
        outbox,
        result,
        encrypting: createEncrypting({ ...storing, run, selection, outbox, result }),
        library: createLibrary({ photos, autoLock, selection }),
    };
}

export const SENDING_FACE = {
    selection: ['store', 'audience', 'isOpen', 'remove', 'discard'],
    outbox: ['store'],
    result: ['store', 'isOpen', 'open', 'send', 'acceptGone', 'change', 'done', 'leave', 'remove'],
    encrypting: true,
    library: true,
};
