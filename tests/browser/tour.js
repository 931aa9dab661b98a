import { catalog } from './samples.js';
import { decrypting, encrypting, selecting } from './tour/files.js';
import { contacts, messages } from './tour/people.js';
import { recovery } from './tour/recovery.js';
import { firstLaunch, identities, lock, settings } from './tour/vault.js';

// Each part goes on from where the one before it ended.
const PARTS = [
    firstLaunch,
    settings,
    identities,
    selecting,
    encrypting,
    decrypting,
    messages,
    contacts,
    lock,
    recovery,
];

/** Visits every screen in the language `tag`, and calls `look(name)` at each. */
export async function tour({ user, tag, ...rest }) {
    const w = catalog(tag);
    const back = () => user.tap(w.common.back);
    const trip = { user, w, common: w.common, back, ...rest };
    for (const part of PARTS) await part(trip);
}
