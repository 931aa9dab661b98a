/** Disks as releases left them. Every later release must open them: never regenerate them. */
import { readFileSync, readdirSync } from 'node:fs';
import { newDisk } from './memory_device.js';
import { atRest, unlocked } from './world.js';

export const REAL_SCRYPT = { realScrypt: true };

const urlOf = (path) => new URL(`../fixtures/${path}`, import.meta.url);

export const fixture = (path) => readFileSync(urlOf(path));

/** The `<area>/<slot>` of each file in a fixture that has a folder for each area. */
const urisIn = (folder) =>
    readdirSync(urlOf(folder))
        .filter((name) => !name.includes('.'))
        .flatMap((area) =>
            readdirSync(urlOf(`${folder}/${area}`)).map((slot) => `${area}/${slot}`),
        );

/** A disk with a fixture's vault and files. `places` pairs each `<area>/<slot>` with its file there. */
export function frozenDisk(folder, places = urisIn(folder).map((uri) => [uri, uri])) {
    const disk = {
        ...newDisk(),
        document: `${fixture(`${folder}/vault.json`)}`,
        vaultFlag: true,
        nextKey: 100,
    };
    for (const [uri, path] of places) {
        const [area] = uri.split('/');
        const file = { area, name: 'frozen', chunks: [fixture(`${folder}/${path}`)] };
        (area === 'entries' ? disk.records : disk.cache).set(uri, file);
    }
    return disk;
}

/** An app on a frozen disk, once it has done all that follows the unlock. */
export async function thawed(disk) {
    const app = await unlocked(disk, REAL_SCRYPT);
    await atRest(app);
    return app;
}
