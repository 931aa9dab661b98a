import { createIntake } from './intake.js';
import { createJob } from './job.js';
import { createJobStore } from './job_store.js';
import { createLibrary } from './library/library.js';
import { createRunner } from './run/runner.js';
import { createSending } from './sending.js';

export function createJobServices(earlier) {
    const { core, files, photos, screen, share, vault, session, autoLock } = earlier;
    const { tempFiles, exports, inbox, picking, cards, restoring, messages } = earlier;
    const jobStore = createJobStore();
    const runner = createRunner({ core, files, vault, session, tempFiles, inbox, cards, jobStore });
    const sending = createSending({ files, share, vault, tempFiles, exports, jobStore });
    const job = createJob({ screen, vault, session, tempFiles, jobStore, runner, sending });
    return {
        job,
        sending,
        intake: createIntake({ vault, session, inbox, picking, restoring, messages, job }),
        library: createLibrary({ photos, autoLock, job }),
    };
}

export const JOBS_FACE = { job: true, sending: true, intake: true, library: true };
