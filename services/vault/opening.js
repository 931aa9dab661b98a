/** What a vault key does with a stored document of either version. */
import { openContents, opensContents, sealContents, secretKeysIn } from './contents.js';
import { migrate, opensVersion1 } from './migration.js';
import { withBox, wrapDamaged } from './sealed_records.js';

/** Whether `key` opens anything in the document. A part that someone planted there counts too. */
export const opensAnyPart = async (core, key, stored) =>
    stored.version === 1
        ? opensVersion1(key, stored)
        : withBox(core, key, (box) => opensContents(box, stored));

/**
 * Resolves to `{ contents, sealings }`, for a key that has been checked. If what is stored has to
 * be replaced, because it is version 1 or was tampered with, `parts` is there too.
 */
export const openWith = (core, key, stored) =>
    withBox(core, key, async (box) => {
        if (stored.version === 1) return migrate(core, key, box, stored);
        const { contents, sealings, isRepaired } = await openContents(box, stored);
        const agrees = contents.settings.biometricEnabled === stored.config.biometricEnabled;
        if (agrees && !isRepaired) return { contents, sealings };
        const secretKeysOf = (identity) => secretKeysIn(box, sealings, identity);
        return sealContents(box, contents, { kept: sealings, secretKeysOf });
    });

/** The whole vault, its damaged records included, sealed afresh under `newKey`. */
export async function resealed(core, oldKey, newKey, stored) {
    const { contents, sealings } = await openWith(core, oldKey, stored);
    return withBox(core, oldKey, (oldBox) =>
        withBox(core, newKey, async (newBox) => {
            const damaged = [];
            for (const record of contents.damaged) {
                const isGone = record.text === undefined;
                const text = isGone ? undefined : await wrapDamaged(oldBox, newBox, record.text);
                damaged.push({ ...record, text });
            }
            const secretKeysOf = (identity) => secretKeysIn(oldBox, sealings, identity);
            return sealContents(newBox, { ...contents, damaged }, { secretKeysOf });
        }),
    );
}
