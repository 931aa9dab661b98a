import { CodedError } from '../../core/index.js';
import { identify, misfit } from './file_reading.js';
import { withSource } from './item.js';
import { measureSource } from './picture_size.js';

// A scan decodes the whole picture, at four bytes a pixel. This is over a phone's usual photo.
const MAX_SCAN_PIXELS = 26e6;

/** Choosing files in the system's file browser. */
export function createPicking({ picker, files, scanner, tempFiles, autoLock }) {
    const pick = (options) => autoLock.excuse(() => picker.pick(options));

    /** Asks for one file, and gives what `read(item, found)` makes of it, or null on cancel. */
    async function withPicked(read) {
        const [item] = await pick({ multiple: false });
        if (!item) return null;
        try {
            return await read(item, await withSource(files, item, identify));
        } finally {
            await tempFiles.remove(item);
        }
    }

    /** The text of the QR codes in a picture. */
    async function scan(item, found) {
        const picture = await withSource(files, item, measureSource).catch(() => null);
        if (!picture) throw misfit(found, 'card');
        if (picture.width * picture.height > MAX_SCAN_PIXELS) {
            throw new CodedError('too_large_to_scan');
        }
        const codes = await scanner.codesIn(item);
        if (!codes.length) throw new CodedError('no_code');
        return codes.join('\n');
    }

    /** Asks for a backup, and gives its `{ name, bytes }`. */
    const backup = () =>
        withPicked(({ name }, found) => {
            if (found.type !== 'backup') throw misfit(found, 'backup');
            return { name, bytes: found.bytes };
        });

    return {
        backup,

        /** Asks for any number of files, as items. A repeat of one `alreadyChosen` gets its `key`. */
        items: (alreadyChosen) => pick({ multiple: true, alreadyChosen }),

        /** Asks for a file with cards in it, as text or as a picture, and gives its text. */
        cardText: () =>
            withPicked((item, found) => {
                if (found.text) return found.text;
                if (['media', 'binary'].includes(found.form)) return scan(item, found);
                throw misfit(found, 'card');
            }),
    };
}
