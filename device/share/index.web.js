import { download } from '../browser/download';
import { fileOf } from '../browser/own_files';
import { failingAs } from '../failure';

// The most that Chromium's share sheet takes.
const SHEET_FILES = 10;
const SHEET_BYTES = 50_000_000;

const saveToFiles = (items, onSaved, signal) =>
    failingAs('save_failed', async () => {
        try {
            for (const item of items) onSaved(item, await download(item, signal));
        } catch (error) {
            if (!signal?.aborted) throw error;
        }
    });

const hasSheetFor = (items) =>
    Boolean(navigator.canShare) &&
    items.length <= SHEET_FILES &&
    items.reduce((sum, { size }) => sum + size, 0) <= SHEET_BYTES;

/** Resolves to the delivery, or to null if the browser has no share sheet for `data`. */
async function throughSheet(data) {
    if (!navigator.canShare?.(data)) return null;
    return navigator.share(data).then(
        () => 'sent',
        (error) => (error.name === 'AbortError' ? 'unsent' : null),
    );
}

/** Where the browser has no share sheet for something, it is downloaded for the user to attach. */
export default {
    lingerMs: 0,
    opensSheetToSave: false,
    hasSheetFor,
    saveToFiles,

    files: (items) =>
        failingAs('share_failed', async () => {
            if (hasSheetFor(items)) {
                const files = await Promise.all(items.map((item) => fileOf(item, item.mime)));
                const shared = await throughSheet({ files });
                if (shared !== null) return shared;
            }
            const deliveries = [];
            for (const item of items) deliveries.push(await download(item));
            return deliveries.includes('unconfirmed') ? 'unconfirmed' : 'sent';
        }),

    text: (text, { title }) =>
        failingAs('share_failed', async () => {
            const file = new File([text], `${title}.txt`);
            const shared = await throughSheet({ text });
            return shared ?? download({ name: file.name, size: file.size, file });
        }),
};
