/** Version 1 kept its records readable, and sealed only secret keys, under the vault key itself. */
import { clean, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { v4 as uuid } from 'uuid';
import * as v from 'valibot';
import {
    KEM_SECRET_BYTES,
    canEncryptFor,
    fingerprintOf,
    isValidName,
    openSecret,
} from '../../core/index.js';
import { visibleName } from '../names.js';
import { receivedName, withOneDefault } from './records.js';
import { NO_CONTENTS, sealContents } from './contents.js';
import { preferencesFrom } from './preferences.js';
import { labelOf, nonceTagOf } from './sealed_index.js';
import { KINDS, sealToText } from './sealed_records.js';
import { DateText, bytesIn } from './stored.js';

const Bytes = v.pipe(v.string(), v.transform(bytesIn), v.instance(Uint8Array));
const Name = v.custom(isValidName);

const person = (entries) =>
    v.pipe(
        v.object({
            id: v.fallback(v.string(), () => uuid()),
            fingerprint: v.string(),
            kemPublic: Bytes,
            x25519Public: Bytes,
            ...entries,
        }),
        v.check((keys) => canEncryptFor(keys) && fingerprintOf(keys) === keys.fingerprint),
    );

const SCHEMAS = {
    // Keys cannot be had again, so an identity is given up only when they are damaged.
    identities: person({
        name: v.fallback(Name, ''),
        sealedSecret: Bytes,
        isDefault: v.fallback(v.boolean(), false),
        createdAt: v.fallback(DateText, () => new Date().toISOString()),
    }),
    contacts: person({ name: Name, verified: v.boolean(), addedAt: DateText }),
};

export const opensVersion1 = (key, { config }) =>
    openSecret(key, bytesIn(config.vaultCheck), utf8ToBytes('vault check')) !== null;

/** Seals an unsound record for a context of its own, so that it never opens as a sound one. */
async function setAside(box, kind, stored) {
    const text = await sealToText(box, utf8ToBytes(JSON.stringify(stored)), 'version 1');
    const name = isValidName(stored?.name) && visibleName(stored.name);
    const label = name ? labelOf(kind, { name }) : '';
    return { id: uuid(), kind, label, nonceTag: nonceTagOf(text), text };
}

/** A version 1 document as `sealContents` gives it. `box` is made from `key`. */
export async function migrate(core, key, box, stored) {
    const secrets = new Map();

    function soundRecord(kind, one) {
        const { success, output } = v.safeParse(SCHEMAS[kind], one);
        if (!success) return null;
        if (kind === 'contacts') return output;
        const { sealedSecret, ...identity } = output;
        if (secrets.has(identity.fingerprint)) return null;
        const secret = openSecret(key, sealedSecret, hexToBytes(identity.fingerprint));
        if (!secret) return null;
        secrets.set(identity.fingerprint, secret);
        return { ...identity, name: identity.name || receivedName(identity), backedUp: false };
    }

    const secretKeysOf = ({ fingerprint }) => ({
        kemSecret: secrets.get(fingerprint).subarray(0, KEM_SECRET_BYTES),
        x25519Secret: secrets.get(fingerprint).subarray(KEM_SECRET_BYTES),
    });

    try {
        const sound = { identities: new Map(), contacts: new Map() };
        const damaged = [];
        for (const kind of KINDS) {
            for (const one of stored[kind]) {
                await core.pause();
                const record = soundRecord(kind, one);
                if (record && !sound[kind].has(record.fingerprint)) {
                    sound[kind].set(record.fingerprint, record);
                } else {
                    damaged.push(await setAside(box, kind, one));
                }
            }
        }
        const { autoLockSeconds, biometricEnabled, dark, language } = stored.config;
        const contents = {
            ...NO_CONTENTS,
            settings: { autoLockSeconds, biometricEnabled, dark, language },
            preferences: preferencesFrom(null, [...sound.contacts.values()]),
            identities: withOneDefault([...sound.identities.values()]),
            contacts: [...sound.contacts.values()],
            damaged,
        };
        return await sealContents(box, contents, { secretKeysOf });
    } finally {
        clean(...secrets.values());
    }
}
