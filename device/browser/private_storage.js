const folders = {};

export function unlessMissing(error) {
    if (error.name !== 'NotFoundError') throw error;
}

/**
 * Runs `task` on a folder of the origin's private file system. Finding one takes two round trips,
 * so it is looked for again only if something is missing: the browser may have deleted it.
 */
export async function inFolder(name, task) {
    try {
        if (folders[name]) return await task(folders[name]);
    } catch (error) {
        unlessMissing(error);
    }
    const root = await navigator.storage.getDirectory();
    folders[name] = await root.getDirectoryHandle(name, { create: true });
    return task(folders[name]);
}

const handleOf = ({ area, slot }) => inFolder(area, (folder) => folder.getFileHandle(slot));

export const storedFile = async (place) => (await handleOf(place)).getFile();

export const storedSlots = (area) => inFolder(area, (folder) => Array.fromAsync(folder.keys()));

export const removeStored = ({ area, slot }) =>
    inFolder(area, (folder) => folder.removeEntry(slot)).catch(unlessMissing);

export const moveStored = (from, { area, slot }) =>
    inFolder(area, async (folder) => (await handleOf(from)).move(folder, slot));
