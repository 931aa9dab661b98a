const folders = {};

/** A folder in the origin's private file system. Finding one takes two round trips. */
export async function folder(name) {
    const root = !folders[name] && (await navigator.storage.getDirectory());
    return (folders[name] ??= await root.getDirectoryHandle(name, { create: true }));
}

export function unlessMissing(error) {
    if (error.name !== 'NotFoundError') throw error;
}

export const storedFile = async (area, slot) =>
    (await (await folder(area)).getFileHandle(slot)).getFile();

export const storedSlots = async (area) => Array.fromAsync((await folder(area)).keys());

export const removeStored = async (area, slot) =>
    (await folder(area)).removeEntry(slot).catch(unlessMissing);
