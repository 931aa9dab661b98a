import { CodedError, MAX_ARMOR_LENGTH } from '../../core/index.js';
import { identify, misfit } from '../files/file_reading.js';
import { withSource } from '../files/item.js';
import { senderKeysOf } from '../people/contacts.js';

const HEAD_BYTES = 64;

/** Throw this from `onListed` to learn what a container claims to hold, and read no more of it. */
export const ONLY_LISTED = new CodedError('cancelled');

/** A sink for bytes that are only checked. */
export const NOWHERE = { append() {} };

export const isDamage = (error) => ['damaged', 'sender_forged'].includes(error?.code);

/** Spares a large file that is not encrypted the copy, for which there may be no room. */
async function refuseUncopied(files, item) {
    const head =
        item.needsCopy && item.size > MAX_ARMOR_LENGTH && (await files.peek(item, HEAD_BYTES));
    if (!head) return;
    const content = await identify({
        ...item,
        read: (offset, length) => head.subarray(offset, offset + length),
    });
    if (content.type !== 'container') throw misfit(content, 'encrypted');
}

/** An item as it is on disk now. A kept one is known only by its slot and size, and may be lost. */
export async function located(files, item) {
    const found = item.isKept ? await files.find('received', item.slot) : item;
    if (found?.size !== item.size) throw new CodedError('file_lost');
    return found;
}

/**
 * Runs `task(read)` with the user's keys. `read(item, handlers)` is the core's `decrypt` on a file.
 * A text with messages in it fails as `is_message`, with that `text`.
 */
export function withReader({ core, files, vault, session }, signal, task) {
    const { identities, contacts } = vault.document();
    const senderKeys = senderKeysOf(contacts);

    const readerWith = (keySets) => async (item, handlers) => {
        async function read(source) {
            const content = await identify(source);
            if (content.type === 'message')
                throw new CodedError('is_message', { text: content.text });
            if (content.type !== 'container') throw misfit(content, 'encrypted');
            const keys = { identities: keySets, contacts: senderKeys };
            return core.decrypt({ ...keys, ...handlers, source, signal });
        }
        await refuseUncopied(files, item);
        return withSource(files, await located(files, item), read, signal);
    };
    return session.withKeys(identities, (keySets) => task(readerWith(keySets)));
}
