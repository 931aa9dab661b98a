import { createExports } from './exports.js';
import { createInbox } from './inbox.js';
import { createPicking } from './picking.js';
import { createPreviews } from './previews.js';
import { createRun } from './run.js';
import { createTempFiles } from './temp_files.js';
import { createWaysOut } from './ways_out.js';

export function createFileServices(earlier) {
    const { files, lifecycle, photos, picker, scanner, screen, share, session, autoLock } = earlier;
    const tempFiles = createTempFiles({ files, lifecycle, lingerMs: share.lingerMs });
    const exports = createExports({ share, photos, tempFiles, autoLock });
    return {
        tempFiles,
        exports,
        waysOut: createWaysOut({ share, exports }),
        run: createRun({ screen, session, tempFiles }),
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
    run: ['store', 'progress', 'isIdle', 'cancel'],
};
