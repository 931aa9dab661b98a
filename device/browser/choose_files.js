import { inSlices } from '../../core/slices.js';
import { failingAs } from '../failure';

// Comparing a larger file would hold up the screen, so if it is chosen twice it is listed twice.
const MOST_COMPARED_BYTES = 24 * 1024 * 1024;

/** expo-document-picker is not used: it blocks a frame to make an address for every file. */
function askForFiles({ type, multiple }) {
    const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: [type].flat().join(','),
        multiple,
        hidden: true,
    });
    return new Promise((resolve) => {
        input.onchange = input.oncancel = () => resolve([...input.files]);
        document.body.appendChild(input).click();
    }).finally(() => input.remove());
}

const factsOf = (file) => [file.name, file.size, file.lastModified].join('/');

async function haveSameBytes(one, other) {
    return indexedDB.cmp(...(await Promise.all([one.arrayBuffer(), other.arrayBuffer()]))) === 0;
}

/** Takes the item with this file's bytes out of `lookAlikes`, and gives its key. */
async function takeKey(file, lookAlikes = []) {
    for (const [index, item] of lookAlikes.entries()) {
        const isSame = await haveSameBytes(file, item.file).catch(() => false);
        if (isSame) return lookAlikes.splice(index, 1)[0].key;
    }
    return crypto.randomUUID();
}

/**
 * Opens the browser's file dialog, and resolves to items, or to none if it is cancelled. A browser
 * does not say where a file is, so a file gets the key of an item in `alreadyChosen` only if their
 * names, dates and all their bytes agree.
 */
export const chooseFiles = ({ alreadyChosen = [], ...options }) =>
    failingAs('pick_failed', async () => {
        const comparable = alreadyChosen.filter(({ file }) => file?.size <= MOST_COMPARED_BYTES);
        const byFacts = Map.groupBy(comparable, ({ file }) => factsOf(file));
        const items = [];
        // The first look at a file's size waits for the disk, so the screen draws between files.
        await inSlices(await askForFiles(options), async (file) => {
            const { name, type, size } = file;
            const key = await takeKey(file, byFacts.get(factsOf(file)));
            items.push({
                name,
                mime: type || null,
                size,
                key,
                owned: false,
                needsCopy: false,
                file,
            });
        });
        return items;
    });
