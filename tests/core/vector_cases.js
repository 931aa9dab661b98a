// The vectors as cases that run on any JavaScript engine: nothing here needs Node.
import { sha256 } from '@noble/hashes/sha2.js';

import { bytesToHex, fromUtf8, hexToBytes } from '../../core/bytes.js';
import { CodedError } from '../../core/index.js';
import { memorySink, memorySource } from '../../core/streams.js';

export const keySetFrom = (stored) => ({
    fingerprint: stored.fingerprint,
    kemPublic: hexToBytes(stored.kemPublic),
    x25519Public: hexToBytes(stored.x25519Public),
    kemSecret: hexToBytes(stored.kemSecret),
    x25519Secret: hexToBytes(stored.x25519Secret),
});

/**
 * `[{ group, file, expected, run(core) }]`. `run` resolves to the outcome in the shape of
 * `expected`: the entry's stated result, or `{ error }`.
 */
export function vectorCases(vectors, readFile) {
    const known = {
        ana: keySetFrom(vectors.identities.ana),
        bo: keySetFrom(vectors.identities.bo),
    };
    const { fingerprint, x25519Public } = known.ana;
    const reader = { identities: [known.bo], contacts: [{ fingerprint, x25519Public }] };
    const senderOf = ({ senderFingerprint, senderKnown }) =>
        senderKnown
            ? Object.keys(known).find((name) => known[name].fingerprint === senderFingerprint)
            : 'unknown';
    const person = (identity) => ({ name: identity.name, fingerprint: identity.fingerprint });

    const groups = {
        async containers(core, bytes) {
            const sink = memorySink();
            const result = await core.decrypt({ source: memorySource(bytes), sink, ...reader });
            const hash = bytesToHex(sha256(sink.bytes()));
            return { meta: result.meta, sha256: hash, sender: senderOf(result) };
        },
        async messages(core, bytes) {
            const result = await core.decryptText({ text: fromUtf8(bytes), ...reader });
            return { text: result.text, sender: senderOf(result) };
        },
        cards: async (core, bytes) => person(core.decodeCard(fromUtf8(bytes))),
        backups: async (core, bytes, password) => person(await core.importBackup(bytes, password)),
    };

    return Object.keys(groups).flatMap((group) =>
        vectors[group].map(({ file, password, ...expected }) => ({
            group,
            file,
            expected,
            run: (core) =>
                groups[group](core, readFile(file), password).catch((error) => {
                    if (error instanceof CodedError) return { error: error.code };
                    throw error;
                }),
        })),
    );
}
