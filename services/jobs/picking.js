import { MAX_ARMOR_LENGTH } from '../../core/index.js';
import { identify, misplaced, withSource } from './file_reading.js';

const NOT_FOUND = { card: 'invalid_card', backup: 'invalid_backup' };

/** Choosing files in the system's file browser. */
export function createPicking({ picker, files, inbox, tempFiles, autoLock }) {
    const pick = (multiple) => autoLock.excuse(() => picker.pick({ multiple }));

    return {
        files: async (direction) => inbox.deliver(direction, await pick(true)),

        /** Asks for a 'card' or 'backup' file: its `{ name, text | bytes }`, or null on cancel. */
        async smallFile(type) {
            const [item] = await pick(false);
            if (!item) return null;
            try {
                const tooLarge = item.size > MAX_ARMOR_LENGTH;
                const found = tooLarge ? {} : await withSource(files, item, identify);
                // A saved mail may hold a message and a card; the card's reader decides.
                if (found.type === type || (type === 'card' && found.text)) {
                    return { ...found, name: item.name };
                }
                throw misplaced(found.type, NOT_FOUND[type]);
            } finally {
                await tempFiles.remove(item);
            }
        },
    };
}
