import { createExports } from './exports.js';
import { createInbox } from './inbox.js';
import { createPicking } from './picking.js';
import { createPreviews } from './previews.js';
import { createRun } from './run.js';
import { createTempFiles } from './temp_files.js';
import { createWaysOut } from './ways_out.js';

export const FILES_SERVICES = {
    tempFiles: createTempFiles,
    exports: createExports,
    waysOut: createWaysOut,
    run: createRun,
    inbox: createInbox,
    picking: createPicking,
    previews: createPreviews,
};

export const FILES_FACE = {
    exports: ['shareText', 'shareFile', 'saveFile'],
    inbox: ['store', 'discard', 'retry'],
    picking: ['cardText'],
    previews: true,
    run: ['store', 'progress', 'isIdle', 'cancel'],
};
