import { createStore } from 'zustand/vanilla';
import { CodedError } from '../../core/index.js';
import { createTurns } from '../in_turn.js';
import { createListing } from './library_days.js';
import { createTicks } from './library_ticks.js';

const EVERYTHING = { albumId: null, type: 'all' };

const ASSETS_AT_ONCE = 16;
const SLICE_MS = 20;

/**
 * Browsing the photo library and choosing from it. The ticks live here, so they outlive a lock.
 * `preparing` is `{ count, total }` while ticked assets become the job's items.
 */
export function createLibrary({ photos, job, inbox, autoLock, vault }) {
    const store = createStore(() => ({ preparing: null }));
    const ticks = createTicks({ photos, job });
    const inTurn = createTurns();
    let visit = new AbortController();
    let lastFilter = null;

    const isUnfinished = () => lastFilter !== null && ticks.store.getState().isChanged;

    function reset() {
        visit.abort();
        visit = new AbortController();
        ticks.reset();
        store.setState({ preparing: null });
    }

    /** Runs `task` after the day that is being ticked, with a check that the user is still here. */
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
        let sliceStart = Date.now();
        store.setState({ preparing: { count: 0, total: assets.length } });
        for (let count = 0; count < assets.length; count += ASSETS_AT_ONCE) {
            if (Math.abs(Date.now() - sliceStart) >= SLICE_MS) {
                store.setState({ preparing: { count, total: assets.length } });
                await new Promise((resolve) => setTimeout(resolve));
                sliceStart = Date.now();
            }
            const batch = assets.slice(count, count + ASSETS_AT_ONCE);
            const found = (await Promise.all(batch.map(photos.toItems))).flat();
            items.push(...found.map((item) => ({ ...item, fromLibrary: true })));
            assertWanted();
        }
        return items;
    }

    vault.onErase(reset);

    return {
        store,
        ticks: ticks.store,
        access: photos.access,
        albums: photos.albums,
        details: photos.details,
        openSettings: photos.openSettings,
        requestAccess: () => autoLock.excuse(photos.requestAccess),
        selectMore: () => autoLock.excuse(photos.selectMore),

        list(filter) {
            lastFilter = filter;
            return createListing(photos, filter);
        },

        /** Ticks that a lock interrupted come back under the filter that they were left in. */
        isUnfinished,
        firstFilter: () => (isUnfinished() ? lastFilter : EVERYTHING),

        /** Keeps the ticks for the next visit, when other work takes the grid off the screen. */
        setAside() {
            lastFilter = null;
        },

        toggle: (asset) => toggle([asset]),

        toggleDay: (listing, start) =>
            duringVisit(async (assertWanted) => {
                const assets = await listing.assetsOn(start);
                assertWanted();
                toggle(assets);
            }),

        /** Forgets the changes to the ticks, and stops what was under way. */
        discard: reset,

        /** Makes the job hold what is ticked. */
        confirm: () =>
            duringVisit(async (assertWanted) => {
                assertWanted();
                const items = await itemsFor(ticks.newAssets(), assertWanted);
                const unticked = ticks.droppedInputIds();
                // Not awaited: a job that is past its recipients encrypts them at once.
                inbox.deliver('encrypt', items);
                // Second, because a job that is emptied closes and forgets its recipients.
                if (unticked.length) job.remove(unticked);
                reset();
            }),
    };
}
