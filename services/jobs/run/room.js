import { CodedError } from '../../../core/index.js';
import { hasGone, idsOf, withStatus } from '../job_facts.js';

const isShared = ({ deliveries }) => deliveries.share === 'sent';

/** Measures the free space, and returns the check of a need against it: an error, or null. */
export async function measureRoom(files) {
    const free = await files.freeSpace().catch(() => null);
    return (needed) =>
        free !== null && needed > free ? new CodedError('no_space', { needed, free }) : null;
}

/** Makes room for a run, from encrypted files that have gone elsewhere. */
export function createRoom({ files, jobStore, tempFiles }) {
    function encryptedFiles(isWanted) {
        const { direction, outputs } = jobStore.store.getState();
        return direction === 'encrypt' ? withStatus(outputs, 'ready').filter(isWanted) : [];
    }

    function free(outputs) {
        jobStore.dispatch('outputsFreed', { ids: idsOf(outputs) });
        return tempFiles.removeAll(outputs.map(({ file }) => file));
    }

    return {
        /**
         * Resolves to a question for the user, or null to go ahead. `sharedArrived` and `whatFits`
         * are the answers to earlier questions. A browser reports space that it does not have, so a
         * disk that was full counts as a shortage too.
         */
        async make(needed, { isFirstRun, sharedArrived, whatFits }) {
            const measureShortage = async () => (await measureRoom(files))(needed);
            const { ranOutOfSpace } = jobStore.store.getState();
            if (sharedArrived)
                await Promise.all([free(encryptedFiles(isShared)), tempFiles.removeShared()]);
            if (!ranOutOfSpace && !(await measureShortage())) return null;

            const saved = encryptedFiles((output) => hasGone(output) && !output.isHandedOut);
            await free(saved);
            const shortage = await measureShortage();
            const isStillShort = shortage || (ranOutOfSpace && !saved.length);
            const hasShared =
                encryptedFiles((one) => isShared(one) || one.awaitsAnswer === 'share').length > 0 ||
                tempFiles.holdsShared();
            if (isStillShort && hasShared && sharedArrived === undefined)
                return { about: 'shared' };
            if (!shortage || whatFits || !isFirstRun) return null;
            return { about: 'space', needed, free: shortage.free };
        },
    };
}
