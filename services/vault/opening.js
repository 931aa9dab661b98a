/** What a vault key does with a stored document of either version. */
import { CodedError } from '../../core/index.js';
import { openContents, opensContents, sealContents, secretKeysIn } from './contents.js';
import { migrate, opensVersion1 } from './migration.js';
import { withBox } from './sealed_records.js';

export const isKeyOf = async (core, key, stored) =>
    stored.version === 1
        ? opensVersion1(key, stored)
        : withBox(core, key, (box) => opensContents(box, stored));

/**
 * Resolves to `{ contents, sealings, indexLost }`. If what is stored has to be replaced, because
 * it is version 1 or was tampered with, `parts` is there too.
 */
export async function openWith(core, key, stored) {
    if (!(await isKeyOf(core, key, stored))) throw new CodedError('wrong_app_password');
    return withBox(core, key, async (box) => {
        if (stored.version === 1) return migrate(core, key, box, stored);
        const opened = await openContents(box, stored);
        const { contents, sealings, indexLost } = opened;
        const agrees = contents.settings.biometricEnabled === stored.config.biometricEnabled;
        if (agrees && !indexLost) return opened;
        const secretKeysOf = (identity) => secretKeysIn(box, sealings, identity);
        return {
            ...(await sealContents(box, contents, { kept: sealings, secretKeysOf })),
            indexLost,
        };
    });
}

/** All that `oldKey` opens, sealed afresh under `newKey`. */
export async function resealed(core, oldKey, newKey, stored) {
    const { contents, sealings } = await openWith(core, oldKey, stored);
    return withBox(core, oldKey, (oldBox) =>
        withBox(core, newKey, (newBox) =>
            sealContents(newBox, contents, {
                secretKeysOf: (identity) => secretKeysIn(oldBox, sealings, identity),
            }),
        ),
    );
}
