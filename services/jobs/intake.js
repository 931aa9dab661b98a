import { NOBODY } from '../people/audience.js';
import { isDealtWith } from './job_facts.js';
import { incompleteSetsIn } from './sets/received.js';

/** The arrivals that may be opened over a selection that is still being addressed. */
const FITS_BESIDE_SELECTION = ['encrypt', 'unreadable', 'card', 'backup'];

/** Those that may be opened while a set waits for parts. Any encrypted file may be one of them. */
const FITS_BESIDE_INCOMPLETE_SET = ['decrypt', 'unreadable', 'card', 'backup', 'message'];

/**
 * Hands each waiting arrival to the job, the draft or the restore, once that takes no unfinished
 * work off the screen. Cards, messages and unreadable files stay in the inbox while their own
 * screens show them.
 */
export function createIntake({
    vault,
    session,
    inbox,
    picking,
    restoring,
    messages,
    job,
    keptJob,
}) {
    const offeredTexts = new Set();

    const isUnlocked = () => session.store.getState().unlocked;

    function canOpen({ type }) {
        const state = job.store.getState();
        const { phase, question, sending } = state;
        const { result, delivery } = messages.store.getState();
        if (keptJob.store.getState().isRestoring) return false;
        if (question || (type === 'text' && (result || delivery === 'unconfirmed'))) return false;
        // The identity that it is for may be about to be restored.
        if (type === 'decrypt' && !vault.document().identities.length) return false;
        if (type === 'backup' && restoring.store.getState().fileName !== null) return false;
        if (!phase) return true;
        if (phase === 'choosing') return FITS_BESIDE_SELECTION.includes(type);
        const awaitsParts = phase === 'stopped' && !sending && incompleteSetsIn(state).length > 0;
        return awaitsParts && FITS_BESIDE_INCOMPLETE_SET.includes(type);
    }

    /**
     * Whether the arrival would join something whose recipients the user has begun to choose. It
     * then waits to be added by hand, also if they are unticked again to make way for others.
     */
    function needsConsent({ type }) {
        if (type === 'encrypt') return job.store.getState().audience !== NOBODY;
        const { audience, delivery } = messages.store.getState();
        return type === 'text' && audience !== NOBODY && delivery !== 'sent';
    }

    const HANDOVERS = {
        encrypt: ({ items }) => job.take('encrypt', items),
        decrypt: ({ items }) => job.take('decrypt', items),
        text: ({ text }) => messages.receive(text),
        backup: restoring.begin,
    };

    const handOver = ({ id, type }) => HANDOVERS[type](inbox.take(id));

    function takeUpNext() {
        if (!isUnlocked()) return;
        const due = inbox.store
            .getState()
            .waiting.filter((one) => HANDOVERS[one.type] && canOpen(one));
        const next = due.find((one) => !needsConsent(one));
        if (next) return handOver(next);
        // The offer to add a text is on the draft's screen, which may not be up.
        for (const { id } of due.filter(
            (one) => one.type === 'text' && !offeredTexts.has(one.id),
        )) {
            offeredTexts.add(id);
            messages.askForScreen();
        }
    }

    // Deferred, so that it does not run inside the change that made way for it.
    const takeUpSoon = () => void Promise.resolve().then(takeUpNext);
    for (const { store } of [inbox, vault, job, keptJob, messages, restoring])
        store.subscribe(takeUpSoon);

    // A result that was dealt with and left on screen makes way for a new arrival.
    inbox.store.subscribe(({ waiting }, before) => {
        if (waiting.length > before.waiting.length && isDealtWith(job.store.getState()))
            job.close();
    });

    return {
        canOpen,
        afterUnlock: takeUpSoon,

        /** Adds a waiting arrival to the selection or the draft, at the user's tap. */
        async accept(id) {
            const arrival = inbox.store.getState().waiting.find((one) => one.id === id);
            if (arrival && canOpen(arrival)) await handOver(arrival);
        },

        /** Asks for files for the job. They wait in the inbox if a lock or other work came meanwhile. */
        async pickFiles(direction) {
            const asker = job.store.getState();
            const items = await picking.items(asker.inputs.map(({ item }) => item));
            if (!items.length) return;
            // A job that an arrival has opened meanwhile is not the one that these were picked for.
            const isOpen = Boolean(job.store.getState().phase);
            const isSameWork = asker.phase ? isOpen : !isOpen && isUnlocked();
            if (isSameWork && job.accepts(direction)) await job.take(direction, items);
            else inbox.add([{ type: direction, items }]);
        },
    };
}
