import { CodedError } from '../../../core/index.js';
import { hasGone, idsOf, isHandedOut, unconfirmedIn, withStatus } from '../job_facts.js';

const isShared = ({ marks }) => marks.includes('share');

/** Measures the free space, and gives the check of a need against it: an error, or null. */
export async function measureRoom(files) {
    const free = await files.freeSpace().catch(() => null);
    return (needed) =>
        free !== null && needed > free ? new CodedError('no_space', { needed, free }) : null;
}

/** Makes room for a run, from encrypted files that have gone elsewhere. */
export function createRoom({ files, jobStore, tempFiles }) {
    function held(isWanted) {
        const { direction, outputs } = jobStore.current();
        return direction === 'encrypt' ? withStatus(outputs, 'ready').filter(isWanted) : [];
    }

    function free(outputs) {
        jobStore.dispatch('outputsFreed', { ids: idsOf(outputs) });
        return tempFiles.removeAll(outputs.map(({ file }) => file));
    }

    return {
        /**
         * Resolves to a question for the user, or null to go ahead. A browser reports space that
         * it does not have, so a disk that was full counts as a shortage too.
         */
        async make(needed, { phase, arrived, whatFits }) {
            const lack = async () => (await measureRoom(files))(needed);
            const { ranOutOfSpace } = jobStore.current();
            if (arrived) await Promise.all([free(held(isShared)), tempFiles.removeShared()]);
            if (!ranOutOfSpace && !(await lack())) return null;

            const saved = held((output) => hasGone(output) && !isHandedOut(output));
            await free(saved);
            const lacking = await lack();
            const isStillShort = lacking || (ranOutOfSpace && !saved.length);
            const unconfirmed = new Set(unconfirmedIn(jobStore.current()));
            const hasShared =
                held((one) => isShared(one) || unconfirmed.has(one)).length > 0 ||
                tempFiles.holdsShared();
            if (isStillShort && hasShared && arrived === undefined) return { about: 'arrival' };
            if (!lacking || whatFits || phase !== 'choosing') return null;
            return { about: 'space', needed, free: lacking.free };
        },
    };
}
