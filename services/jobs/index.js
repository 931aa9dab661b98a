import { createExports } from './exports.js';
import { createInbox } from './inbox.js';
import { createJob } from './job.js';
import { createLibrary } from './library.js';
import { createMessages } from './messages.js';
import { createPicking } from './picking.js';
import { createPreviews } from './previews.js';
import { createTempFiles } from './temp_files.js';

export function addJobServices(app) {
    app.tempFiles = createTempFiles(app);
    app.messages = createMessages(app);
    app.job = createJob(app);
    app.exports = createExports(app);
    app.previews = createPreviews(app);
    app.inbox = createInbox(app);
    app.picking = createPicking(app);
    app.library = createLibrary(app);
}

export const JOBS_FACE = {
    job: true,
    inbox: ['store', 'dismiss', 'canOpen', 'open'],
    messages: true,
    exports: true,
    previews: true,
    picking: true,
    library: true,
};
