import { createExports } from './exports.js';
import { createInbox } from './inbox.js';
import { createJob } from './job.js';
import { createJobStore } from './job_store.js';
import { createLibrary } from './library/library.js';
import { createMessages } from './messages/messages.js';
import { createPicking } from './picking.js';
import { createPreviews } from './files/previews.js';
import { createReading } from './messages/reading.js';
import { createRunner } from './run/runner.js';
import { createSending } from './sending.js';
import { createTempFiles } from './files/temp_files.js';

export function addJobServices(app) {
    app.tempFiles = createTempFiles(app);
    app.exports = createExports(app);
    app.messages = createMessages(app);
    app.jobStore = createJobStore();
    app.runner = createRunner(app);
    app.sending = createSending(app);
    app.job = createJob(app);
    app.previews = createPreviews(app);
    app.inbox = createInbox(app);
    app.reading = createReading(app);
    app.picking = createPicking(app);
    app.library = createLibrary(app);
}

export const JOBS_FACE = {
    job: true,
    inbox: ['store', 'dismiss', 'canOpen'],
    messages: true,
    sending: true,
    exports: ['shareText', 'shareFile', 'saveFile'],
    previews: true,
    reading: true,
    picking: true,
    library: true,
};
