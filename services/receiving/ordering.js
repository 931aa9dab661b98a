import { isPhotoOrVideo } from '../../core/file_types.js';
import { inSlices } from '../../core/slices.js';
import { createNumbering } from '../files/file_names.js';
import { groupedBy, sortedInSlices } from '../lists.js';
import { fromKey } from './sets.js';

const SHELVES = ['messages', 'media', 'others'];

// Made at its first use, since that is slow on a phone and a set needs none. 2 comes before 10.
let collator;
const byName = (a, b) =>
    (collator ??= new Intl.Collator(undefined, { numeric: true })).compare(a.sentName, b.sentName);

/** Under each sender come their 'messages', then their photos and videos, then the 'others'. */
export function shelfOf({ isMessage, mime }) {
    if (isMessage) return 'messages';
    return isPhotoOrVideo(mime) ? 'media' : 'others';
}

/** Anyone can claim a fingerprint, so an unchecked claim never joins the checked sender's items. */
export const senderKeyOf = ({ sender }) => `${sender.senderFingerprint} ${sender.senderKnown}`;

/**
 * Decrypted items in the one order in which they are shown, saved and numbered: by sender and shelf,
 * and there each set as it was sent, and then the lone items by name. Clashing names are numbered.
 */
export async function inOrder(items) {
    const sets = [...groupedBy(items, ({ key }) => key)];
    const itemsOf = (areLone) =>
        sets.filter(([key]) => fromKey(key).isLone === areLone).map(([, set]) => set);
    const sorted = [
        ...itemsOf(false).flatMap((set) => set.sort((a, b) => a.index - b.index)),
        ...(await sortedInSlices(itemsOf(true).flat(), byName)),
    ];
    const shelved = [...groupedBy(sorted, senderKeyOf).values()].flatMap((ofSender) =>
        SHELVES.flatMap((shelf) => ofSender.filter((item) => shelfOf(item) === shelf)),
    );
    const [numbered, named] = [createNumbering(), []];
    await inSlices(shelved, (item) => named.push({ ...item, name: numbered(item.sentName) }));
    return named;
}
