import { CodedError } from '../core/index.js';

/** How Android, SQLite, Cocoa and browsers spell a full disk, whatever the user's language. */
const DISK_FULL = /ENOSPC|No space left|SQLITE_FULL|disk is full|Code=(640|28)\b|QuotaExceeded/;

/** A library's error as a CodedError: 'disk_full' if it says so, else `code`. */
export function coded(error, code) {
    if (error instanceof CodedError) return error;
    const full = DISK_FULL.test(`${error?.name} ${error?.message}`);
    return new CodedError(full ? 'disk_full' : code, { cause: error });
}

/** Runs `work`, letting only coded errors out. */
export async function failingAs(code, work) {
    try {
        return await work();
    } catch (error) {
        throw coded(error, code);
    }
}

/** Runs `work` for its effect, where a failure must not hide the outcome that matters. */
export async function quietly(work) {
    try {
        return await work();
    } catch {
        return undefined;
    }
}
