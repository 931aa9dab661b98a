import { catalog } from './samples.js';
import { collecting, decrypting } from './tour/receiving.js';
import { encrypting, inParts, oneFileEach, selecting, troubledEntries } from './tour/sending.js';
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
    inParts,
    oneFileEach,
    decrypting,
    collecting,
    messages,
    contacts,
    troubledEntries,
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
