import { createStore } from 'zustand/vanilla';
import { CodedError } from '../../../core/index.js';
import { createTurns } from '../../in_turn.js';
import { inSlices } from '../../../core/slices.js';
import { createListing } from './days.js';
import { createTicks } from './ticks.js';

const EVERYTHING = { albumId: null, type: 'all' };

const ASSETS_AT_ONCE = 16;

/**
 * Browsing the photo library and choosing from it. The ticks live here, so they outlive a lock.
 * `preparing` is `{ count, total }` while ticked assets become the selection's items.
 */
export function createLibrary({ photos, autoLock, selection }) {
    const store = createStore(() => ({ preparing: null }));
    const ticks = createTicks({ photos, selection });
    const inTurn = createTurns();
    let visit = new AbortController();
    let lastFilter = null;

    const isUnfinished = () => lastFilter !== null && ticks.store.getState().isChanged;

    function endVisit() {
        visit.abort();
        visit = new AbortController();
        store.setState({ preparing: null });
    }

    function reset() {
        endVisit();
        ticks.reset();
    }

    /**
     * Runs `task` once earlier tasks have ended. It is given a function that throws `cancelled` if
     * the user has left the grid since.
     */
    function duringVisit(task) {
        const { signal } = visit;
        return inTurn(() =>
            task(() => {
                if (signal.aborted) throw new CodedError('cancelled');
            }),
        );
    }

    function toggle(assets) {
        if (!store.getState().preparing) ticks.toggle(assets);
    }

    async function itemsFor(assets, assertWanted) {
        const items = [];
        const total = assets.length;
        const starts = Array.from(
            { length: Math.ceil(total / ASSETS_AT_ONCE) },
            (_, at) => at * ASSETS_AT_ONCE,
        );
        async function prepare(start) {
            store.setState({ preparing: { count: start, total } });
            const found = await Promise.all(
                assets.slice(start, start + ASSETS_AT_ONCE).map(photos.toItems),
            );
            items.push(...found.flat().map((item) => ({ ...item, fromLibrary: true })));
            assertWanted();
        }
        await inSlices(starts, prepare);
        return items;
    }

    return {
        store,
        ticks: ticks.store,
        access: () => photos.access(),
        albums: () => photos.albums(),
        details: (asset) => photos.details(asset),
        openSettings: () => photos.openSettings(),
        requestAccess: () => autoLock.excuse(photos.requestAccess),
        selectMore: () => autoLock.excuse(photos.selectMore),

        afterErase() {
            reset();
            lastFilter = null;
            photos.forget();
        },

        list(filter) {
            lastFilter = filter;
            return createListing(photos, filter);
        },

        /** Ticks that a lock interrupted come back under the filter that they were left in. */
        isUnfinished,
        firstFilter: () => (isUnfinished() ? lastFilter : EVERYTHING),

        /** Keeps the ticks for the next visit, when other work takes the grid off the screen. */
        setAside() {
            endVisit();
            lastFilter = null;
        },

        toggle: (asset) => toggle([asset]),

        /** A day is ticked oldest first, though the grid lists it newest first. */
        toggleDay: (listing, start) =>
            duringVisit(async (assertWanted) => {
                const assets = await listing.assetsOn(start);
                assertWanted();
                toggle([...assets].reverse());
            }),

        /** Forgets the changes to the ticks, and stops what was under way. */
        discard: reset,

        /** Adds newly ticked assets to the selection, and removes the unticked ones from it. */
        confirm: () =>
            duringVisit(async (assertWanted) => {
                assertWanted();
                const items = await itemsFor(ticks.newAssets(), assertWanted);
                const unticked = ticks.droppedInputIds();
                // Another app's file may have started other work. The ticks then stay for later.
                if (!selection.canChange()) {
                    endVisit();
                    throw new CodedError('cancelled');
                }
                // Removed after adding, because an emptied selection forgets its recipients.
                const changes = [selection.add(items), selection.remove(unticked)];
                reset();
                await Promise.all(changes);
            }),
    };
}
