import { createStore } from 'zustand/vanilla';
import { requireTurn } from '../in_turn.js';
import { idsOf, itemsOf } from '../lists.js';
import { NOBODY } from '../people/audience.js';

/** The arrivals that may be opened over a selection that is still being addressed. */
const FITS_BESIDE_SELECTION = ['encrypt', 'unreadable', 'card', 'backup'];

/**
 * Hands each waiting arrival to the selection, a run, the draft or the restore, once its turn has
 * come. Cards, messages and unreadable files stay in the inbox while their own screens show them.
 * `heldIds` are the arrivals that were already waiting when the result on screen was shown.
 */
export function createIntake(services) {
    const { vault, session, inbox, picking, run, restoring, messages } = services;
    const { selection, result, opened, decrypting } = services;
    const store = createStore(() => ({ heldIds: [] }));
    const offeredTexts = new Set();

    const waiting = () => inbox.store.getState().waiting;
    const isFree = () => session.store.getState().unlocked && run.isIdle();
    const showsResult = () => !selection.isOpen() && (result.isOpen() || opened.isOpen());

    function canOpen({ id, type }) {
        const message = messages.store.getState();
        if (!isFree()) return false;
        if (type === 'text' && (message.result || message.delivery === 'unconfirmed')) return false;
        // The identity that it is for may be about to be restored.
        if (type === 'decrypt' && !vault.document().identities.length) return false;
        if (type === 'backup' && restoring.store.getState().fileName !== null) return false;
        if (selection.isOpen()) return FITS_BESIDE_SELECTION.includes(type);
        return type === 'card' || !showsResult() || !store.getState().heldIds.includes(id);
    }

    /**
     * Whether the arrival would join something whose recipients the user has begun to choose, or
     * files that are being passed on. It then waits to be added by hand, also if the recipients are
     * unticked again to make way for others.
     */
    function needsConsent({ type }) {
        if (type === 'encrypt') {
            const isAddressed = selection.store.getState().audience !== NOBODY;
            return selection.isOpen() && (isAddressed || selection.isBorrowing());
        }
        const { audience, delivery } = messages.store.getState();
        return type === 'text' && audience !== NOBODY && delivery !== 'sent';
    }

    /** Containers that have waited open together. If that fails, they are listed as not opened yet. */
    function openContainers() {
        const due = waiting().filter((one) => one.type === 'decrypt' && canOpen(one));
        decrypting.open(due.flatMap(({ id }) => inbox.take(id).items)).catch(() => {});
    }

    const HANDOVERS = {
        encrypt: ({ id }) => selection.add(inbox.take(id).items),
        decrypt: openContainers,
        text: ({ id }) => messages.receive(inbox.take(id).text),
        backup: ({ id }) => restoring.begin(inbox.take(id)),
    };

    /** Leaves Result and Decrypted. Only a run can tell whether a container joins the latter. */
    function giveWayTo({ type }) {
        if (result.isOpen()) result.leave();
        if (opened.isOpen() && type !== 'decrypt') opened.leave();
    }

    function takeUpNext() {
        const due = waiting().filter((one) => one.type !== 'card' && canOpen(one));
        if (due.length && showsResult()) giveWayTo(due[0]);
        const next = due.find((one) => HANDOVERS[one.type] && !needsConsent(one));
        if (next) return HANDOVERS[next.type](next);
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
    for (const source of [
        { store },
        inbox,
        vault,
        run,
        selection,
        result,
        opened,
        messages,
        restoring,
    ]) {
        source.store.subscribe(takeUpSoon);
    }

    /** Holds back what is waiting now, but for the parts of a set that is on screen. */
    async function holdWaiting() {
        store.setState({ heldIds: idsOf(waiting()) });
        for (const { id, type, items } of result.isOpen() ? [] : waiting()) {
            if (type !== 'decrypt' || !(await decrypting.claimsToJoin(items))) continue;
            store.setState(({ heldIds }) => ({ heldIds: heldIds.filter((held) => held !== id) }));
        }
    }
    result.store.subscribe((now, before) => now.entryId && !before.entryId && holdWaiting());
    opened.store.subscribe(
        (now, before) => now.isOpen && now.keys !== before.keys && holdWaiting(),
    );

    return {
        store,
        canOpen,
        afterUnlock: takeUpSoon,

        /** Adds a waiting arrival to the selection or the draft, at the user's tap. */
        async accept(id) {
            const arrival = waiting().find((one) => one.id === id);
            requireTurn(arrival && canOpen(arrival));
            await HANDOVERS[arrival.type](arrival);
        },

        /** Asks for files to 'encrypt' or 'decrypt'. They wait in the inbox if other work came meanwhile. */
        async pickFiles(direction) {
            const askedFor = selection.isOpen();
            const items = await picking.items(itemsOf(selection.store.getState().inputs));
            if (!items.length) return;
            // A selection that an arrival has started meanwhile is not the one that these were picked for.
            const isSameWork = askedFor
                ? selection.isOpen() && run.isIdle()
                : isFree() && !selection.isOpen() && !result.isOpen();
            if (isSameWork && direction === 'decrypt') await decrypting.open(items);
            else if (isSameWork && !showsResult()) await selection.add(items);
            else inbox.add([{ type: direction, items }]);
        },
    };
}
