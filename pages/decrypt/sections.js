import { isPhotoOrVideo } from '../../core/file_types.js';
import { previewKindOf } from '../../services/files/previews.js';
import { groupedBy } from '../../services/jobs/rows.js';

/** A Map from each name to its place in the language's order, where 2 comes before 10. */
export function rankNames(names, language) {
    const { compare } = new Intl.Collator(language, { numeric: true });
    return new Map([...names].sort(compare).map((name, rank) => [name, rank]));
}

/** Each set in the order that it was sent, and then the items that are in no set, by name. */
function inOrder(files, ranks) {
    const inSets = files.filter(({ place }) => place);
    const sets = [...groupedBy(inSets, ({ place }) => place.set).values()];
    const loose = files.filter(({ place }) => !place);
    return [
        ...sets.flatMap((set) => set.sort((a, b) => a.place.index - b.place.index)),
        ...loose.sort((a, b) => ranks.get(a.name) - ranks.get(b.name)),
    ];
}

// Anyone can claim a fingerprint, so an unchecked claim never joins the checked sender's items.
const senderKey = ({ sender }) => `${sender.senderFingerprint} ${sender.senderKnown}`;

/**
 * Decrypted outputs as one section for each sender: `{ key, sender, messages, media, others }`.
 * Messages keep the order in which they were read. `ranks` comes from `rankNames`.
 */
export function sectionsOf(outputs, ranks) {
    return [...groupedBy(outputs, senderKey)].map(([key, rows]) => {
        const files = inOrder(
            rows.filter(({ isMessage }) => !isMessage),
            ranks,
        );
        return {
            key,
            sender: rows[0].sender,
            messages: rows.filter(({ isMessage }) => isMessage),
            media: files.filter(({ mime }) => isPhotoOrVideo(mime)),
            others: files.filter(({ mime }) => !isPhotoOrVideo(mime)),
        };
    });
}

/**
 * What the viewer shows for the output `id`, as `{ pictures, index }`, or null if that is no picture.
 * It keeps to one sender, since it does not say whom a picture is from. Once that picture has been
 * shared and its file deleted, the next one takes its place.
 */
export function picturesAround(sections, id) {
    const isShown = (output) => output.id === id;
    const isPicture = (output) => previewKindOf(output) === 'image';
    const hasFile = ({ file }) => file;
    const all = sections.find(({ media }) => media.some(isShown))?.media.filter(isPicture) ?? [];
    const pictures = all.filter(hasFile);
    if (!pictures.length) return null;
    const before = all.slice(0, all.findIndex(isShown)).filter(hasFile);
    return { pictures, index: Math.min(before.length, pictures.length - 1) };
}
