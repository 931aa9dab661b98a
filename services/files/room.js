import { CodedError } from '../../core/index.js';

export const isSpaceError = (error) => ['disk_full', 'no_space'].includes(error?.code);

/** Whether an error is about what was being written, and so no fault of the file being read. */
export const isOutputError = (error) => isSpaceError(error) || error.code === 'write_failed';

/** Measures the free space, and returns a function that throws if more than that is `needed`. */
export async function measureRoom(files) {
    const free = await files.freeSpace().catch(() => null);
    return (needed) => {
        if (free !== null && needed > free) throw new CodedError('no_space', { needed, free });
    };
}
