/** People on other phones, who write to the Ana of the frozen vault. */
import { createCore, fromBase64Url, toBase64Url } from '../../../core/index.js';
import phone from '../fakes';
import * as user from './driver';

export const core = createCore();

const [stored] = JSON.parse(user.fixture('vault.json')).identities;

export const ana = {
    fingerprint: stored.fingerprint,
    kemPublic: fromBase64Url(stored.kemPublic),
    x25519Public: fromBase64Url(stored.x25519Public),
};

export const someone = (name, keys = core.generateKeys()) => ({ name, ...keys });

export const write = (sender, text, recipient = ana) =>
    core.encryptText({ text, sender, recipients: [recipient] });

/** A person as a contact in a version 1 vault, verified if it says so. */
export const storedContact = ({ name, fingerprint, kemPublic, x25519Public, verified }) => ({
    id: fingerprint,
    name,
    fingerprint,
    kemPublic: toBase64Url(kemPublic),
    x25519Public: toBase64Url(x25519Public),
    verified: Boolean(verified),
    addedAt: '2027-01-01T00:00:00.000Z',
});

/** Starts as Ana with these contacts. */
export const startKnowing = (...people) =>
    user.startAsAna({ autoLockSeconds: 0 }, { contacts: people.map(storedContact) });

export const shareIn = (text) => user.happens(() => phone.share({ text }));

export async function paste(text) {
    phone.clipboard = text;
    await user.tap('Paste');
}

export async function pasteMessage(text) {
    await user.tab('Decrypt');
    await user.tap('Paste text');
    await paste(text);
}

export async function pasteCard(person) {
    await user.tap('Import card');
    await paste(core.encodeCard(person));
}

export async function lockAndUnlock() {
    await user.leaveAndReturn();
    await user.unlock();
}

/** Those of `people` who can open `text`, each as `[name, plaintext]`. */
export async function readersOf(text, people) {
    const readers = [];
    for (const keys of people) {
        const opened = await core.decryptText({ text, identities: [keys] }).catch(() => null);
        if (opened) readers.push([keys.name, opened.text]);
    }
    return readers;
}
