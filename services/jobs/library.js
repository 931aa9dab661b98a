import { createTurns } from '../in_turn.js';

const PAGE_SIZE = 120;

// iOS tells a video's size only once it is copied. Until then the progress bar goes by its length.
const TYPICAL_BYTES_A_SECOND = 2_000_000;

/** Browsing the photo library and choosing from it. */
export function createLibrary({ photos, inbox, autoLock }) {
    /** Reads the assets that match `filter`, `{ albumId, type }`, as far as they are needed. */
    function pager(filter) {
        // By id: a photo taken while paging shifts every offset by one.
        const assets = new Map();
        const inTurn = createTurns();
        let offset = 0;
        let isLast = false;

        async function load(count) {
            let error = null;
            try {
                while (!isLast && assets.size < Math.max(count, 1)) {
                    const page = await photos.page({ ...filter, offset, limit: PAGE_SIZE });
                    page.forEach((asset) => assets.set(asset.id, asset));
                    offset += page.length;
                    isLast = page.length < PAGE_SIZE;
                }
            } catch (thrown) {
                error = thrown;
            }
            return { assets: [...assets.values()], isLast, error };
        }

        return { filter, count: () => assets.size, loadUpTo: (count) => inTurn(() => load(count)) };
    }

    // An asset that cannot be had still reaches Recipients, which shows why.
    const itemFor = (asset) =>
        photos.toItem(asset).catch((error) => ({
            name: asset.name,
            size: null,
            problem: error?.code ?? 'source_unreadable',
        }));

    return {
        pager,
        access: photos.access,
        albums: photos.albums,
        isInCloud: photos.isInCloud,
        onChange: photos.onChange,
        openSettings: photos.openSettings,
        requestAccess: () => autoLock.excuse(photos.requestAccess),
        selectMore: () => autoLock.excuse(photos.selectMore),

        async choose(assets) {
            const items = [];
            for (const asset of assets) {
                const guessedSize = Math.round((asset.seconds ?? 0) * TYPICAL_BYTES_A_SECOND);
                items.push({ ...(await itemFor(asset)), guessedSize });
            }
            await inbox.deliver('encrypt', items);
        },
    };
}
