import { CodedError } from '../../core/index.js';

/** A folder in the origin's private file system. */
export async function folder(name) {
    const root = await navigator.storage.getDirectory();
    return root.getDirectoryHandle(name, { create: true });
}

export function unlessMissing(error) {
    if (error.name !== 'NotFoundError') throw error;
}

/** Runs `task`, and gives any failure `code`, or 'disk_full' when the quota is used up. */
export async function coded(code, task) {
    try {
        return await task();
    } catch (cause) {
        throw new CodedError(cause.name === 'QuotaExceededError' ? 'disk_full' : code, { cause });
    }
}
