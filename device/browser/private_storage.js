/** A folder in the origin's private file system. */
export async function folder(name) {
    const root = await navigator.storage.getDirectory();
    return root.getDirectoryHandle(name, { create: true });
}

export function unlessMissing(error) {
    if (error.name !== 'NotFoundError') throw error;
}

export const storedFile = async (area, slot) =>
    (await (await folder(area)).getFileHandle(slot)).getFile();

export const storedSlots = async (area) => Array.fromAsync((await folder(area)).keys());

export const removeStored = async (area, slot) =>
    (await folder(area)).removeEntry(slot).catch(unlessMissing);
