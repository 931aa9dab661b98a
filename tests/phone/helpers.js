import files from '../../device/files';
import picker from '../../device/files/picker';
import phone from './fakes';

export const isIos = phone.platform === 'ios';

/** For `test` and `describe` blocks that make sense on one system only. */
export const onIos = (declare) => isIos && declare();
export const onAndroid = (declare) => !isIos && declare();

export const MIB = 2 ** 20;

export const AWKWARD_NAMES = [
    'two words.txt',
    '#1 100%.txt',
    '%2F%20.txt',
    '[a]|{b}^(c).txt',
    "it's?*~!.txt",
    '😀 写真.txt',
    'no_extension',
    '.hidden',
];

/** 255 bytes, the most that a file system takes. */
export const longestName = (letter) => `${'写'.repeat(82)}${letter.repeat(5)}.txt`;

export const textOf = (bytes) => Buffer.from(bytes).toString('latin1');

export const contents = (list) => list.map(({ name, bytes }) => [name, textOf(bytes)]);

export const coded = (code) => ({ name: 'CodedError', code });

/** Lets every promise that can settle do so. */
export const settle = () => new Promise((resolve) => setTimeout(resolve));

export async function readAll(item) {
    const source = await files.open(item);
    const bytes = await source.read(0, source.size + 1);
    await source.close();
    return textOf(bytes);
}

export async function makeItem(name, content, mime = null, area = 'plain', slot) {
    const sink = await files.create(area, slot);
    await sink.append(new Uint8Array(Buffer.from(content)));
    return sink.finish(name, mime);
}

export function pickDocuments(...descriptions) {
    phone.answer('pick', descriptions.map(phone.addDocument));
    return picker.pick({ multiple: true });
}

/** The items on disk in an area, as the files adapter finds them. */
export async function itemsIn(area, adapter = files) {
    const slots = await adapter.slots(area);
    return (await Promise.all(slots.map((slot) => adapter.find(area, slot)))).filter(Boolean);
}
