import { createExports } from './exports.js';
import { createInbox } from './inbox.js';
import { createPicking } from './picking.js';
import { createPreviews } from './previews.js';
import { createTempFiles } from './temp_files.js';

export function createFileServices({ files, lifecycle, photos, picker, scanner, share, autoLock }) {
    const tempFiles = createTempFiles({ files, lifecycle, lingerMs: share.lingerMs });
    return {
        tempFiles,
        exports: createExports({ share, photos, tempFiles, autoLock }),
        inbox: createInbox({ files, tempFiles }),
        picking: createPicking({ picker, files, scanner, tempFiles, autoLock }),
        previews: createPreviews({ files }),
    };
}

export const FILES_FACE = {
    exports: ['shareText', 'shareFile', 'saveFile'],
    inbox: ['store', 'discard', 'retry'],
    picking: ['cardText'],
    previews: true,
};
