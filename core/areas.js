/**
 * The app's folders: copies that were handed over, the copy being read, decrypted output, cards and
 * backups, the job record of version 1.2, containers made here, containers from others, and the
 * records that describe those two. All but the last are in the cache.
 */
export const AREAS = [
    'incoming',
    'staging',
    'plain',
    'sealed',
    'record',
    'outbox',
    'received',
    'entries',
];

/** Returns `slot`, or throws if it could name anything but one slot of an area. */
export function checkedSlot(slot) {
    if (!/^[\w-]+$/.test(slot)) throw new RangeError('Not the name of a slot');
    return slot;
}
