import { createStore } from 'zustand/vanilla';
import { createTurns } from '../../in_turn.js';

// Pages grow from the first size to the second: a quick start, then few calls for a long day.
const FIRST_PAGE = 120;
const LARGEST_PAGE = 480;

const SCREENFUL = 60;

/** The local midnight before `time`, which names its day; null where there is no time. */
export const dayOf = (time) => (time === null ? null : new Date(time).setHours(0, 0, 0, 0));

const countOf = (days) => days.reduce((count, { assets }) => count + assets.length, 0);

/** One pass through the library, newest first. Only the last day so far can be incomplete. */
function createPass(photos, filter) {
    const days = new Map();
    // A photo taken while paging shifts every offset by one.
    const seen = new Set();
    let offset = 0;
    let isLast = false;

    return {
        async readPage() {
            const limit = Math.min(Math.max(offset, FIRST_PAGE), LARGEST_PAGE);
            const page = await photos.page({ ...filter, offset, limit });
            for (const asset of page.filter(({ id }) => !seen.has(id))) {
                const start = dayOf(asset.time);
                if (!days.has(start)) days.set(start, []);
                days.get(start).push(asset);
                seen.add(asset.id);
            }
            offset += page.length;
            isLast = page.length < limit;
        },

        /** The whole days so far, and the unfinished one only if `wanted` assets need it. */
        view(wanted) {
            const all = [...days].map(([start, assets], index) => ({
                start,
                assets: [...assets],
                isWhole: isLast || index < days.size - 1,
            }));
            const whole = all.filter(({ isWhole }) => isWhole);
            const isEnough = isLast || countOf(whole) >= wanted;
            return { days: isEnough ? whole : all, isLast, isEnough };
        },
    };
}

/**
 * The assets that match `filter`, `{ albumId, type }`, as days of `{ start, assets, isWhole }`.
 * A day that is shown is read to its end, so that its heading can count and tick all of it.
 */
export function createListing(photos, filter) {
    const store = createStore(() => ({ days: [], isLast: false, error: null }));
    const inTurn = createTurns();
    let pass = createPass(photos, filter);
    let wanted = SCREENFUL;

    const shownCount = () => countOf(store.getState().days);

    async function read() {
        if (store.getState().error) store.setState({ error: null });
        try {
            for (;;) {
                const { days, isLast, isEnough } = pass.view(wanted);
                // After a change, the old days stay until the new ones can take their place.
                if (isEnough || countOf(days) > shownCount()) store.setState({ days, isLast });
                if (isEnough) return;
                await pass.readPage();
            }
        } catch (error) {
            store.setState({ error });
        }
    }

    function reload() {
        pass = createPass(photos, filter);
        wanted = Math.max(wanted, shownCount());
        return inTurn(read);
    }

    return {
        store,

        /**
         * Reads the first days, and again whenever the library changes. Returns a function that
         * unsubscribes.
         */
        follow() {
            inTurn(read);
            return photos.onChange(reload);
        },

        /** Reads another screenful, unless the last one is still being read. */
        async more() {
            if (shownCount() < wanted) return;
            wanted = shownCount() + SCREENFUL;
            await inTurn(read);
        },

        retry: () => inTurn(read),

        /** Every asset of a day that is shown. */
        async assetsOn(start) {
            const find = () => store.getState().days.find((day) => day.start === start);
            if (!find()?.isWhole) await inTurn(read);
            const day = find();
            if (day && !day.isWhole) throw store.getState().error;
            return day?.assets ?? [];
        },
    };
}
