import { createIntake } from './intake.js';
import { createJob } from './job.js';
import { createJobStore } from './job_store.js';
import { createKeptJob } from './kept/kept_job.js';
import { createLibrary } from './library/library.js';
import { createOpening } from './run/opening.js';
import { createRunner } from './run/runner.js';
import { createSealing } from './run/sealing.js';
import { createSending } from './sending.js';

export function createJobServices(earlier) {
    const { core, files, photos, screen, share, vault, session, autoLock } = earlier;
    const { tempFiles, exports, inbox, picking, restoring, messages } = earlier;
    const jobStore = createJobStore();
    const keptJob = createKeptJob({ core, files, vault, session, tempFiles, inbox, jobStore });
    const planners = {
        encrypt: createSealing({ core, files, vault, session, tempFiles }),
        decrypt: createOpening({ core, files, vault, session, tempFiles, inbox, messages }),
    };
    const runner = createRunner({ files, tempFiles, jobStore, planners });
    const sending = createSending({ files, share, vault, tempFiles, exports, jobStore, keptJob });
    const job = createJob({
        screen,
        vault,
        session,
        tempFiles,
        jobStore,
        runner,
        sending,
        keptJob,
    });
    return {
        job,
        sending,
        keptJob,
        intake: createIntake({ vault, session, inbox, picking, restoring, messages, job, keptJob }),
        library: createLibrary({ photos, autoLock, job }),
    };
}

export const JOBS_FACE = {
    job: true,
    sending: true,
    keptJob: ['store', 'dismissNotice'],
    intake: true,
    library: true,
};
