/** A folder in the origin's private file system. */
export async function folder(name) {
    const root = await navigator.storage.getDirectory();
    return root.getDirectoryHandle(name, { create: true });
}

export function unlessMissing(error) {
    if (error.name !== 'NotFoundError') throw error;
}
