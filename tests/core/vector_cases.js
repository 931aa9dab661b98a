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

/** A meta as the vectors of sets state it. */
const withHexSet = (meta) => ({ ...meta, part: { ...meta.part, set: bytesToHex(meta.part.set) } });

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

    const outcomeOf = (work) =>
        work.catch((error) => {
            if (error instanceof CodedError) return { error: error.code };
            throw error;
        });

    const blockReaders = {
        card: async (core, text) => ({ name: core.decodeCard(text).name }),
        message: async (core, text) => ({
            text: (await core.decryptText({ text, ...reader })).text,
        }),
    };

    const groups = {
        async containers(core, bytes, { metas }) {
            const sinks = [];
            const sinkFor = (_, index) => (sinks[index] = memorySink());
            const result = await core.decrypt({ source: memorySource(bytes), sinkFor, ...reader });
            if (metas) return { metas: result.metas.map(withHexSet) };
            const hashOf = (index) => bytesToHex(sha256(sinks[index].bytes()));
            const items = result.metas.map((meta, index) => ({ meta, sha256: hashOf(index) }));
            return { items, sender: senderOf(result) };
        },
        async messages(core, bytes) {
            const result = await core.decryptText({ text: fromUtf8(bytes), ...reader });
            return { text: result.text, sender: senderOf(result) };
        },
        cards: async (core, bytes) => person(core.decodeCard(fromUtf8(bytes))),
        async threads(core, bytes) {
            const read = ({ type, text }) => outcomeOf(blockReaders[type](core, text));
            return { blocks: await Promise.all(core.findBlocks(fromUtf8(bytes)).map(read)) };
        },
        async backups(core, bytes, { password }) {
            const { contacts, ...identity } = await core.importBackup(bytes, password);
            const listed = contacts.map((one) => ({ ...person(one), verified: one.verified }));
            return { ...person(identity), contacts: listed };
        },
    };

    /** Version 1's vectors state a lone item without a list, and no contacts. */
    function inCurrentShape(group, { meta, sha256: hash, ...expected }) {
        if (meta) return { ...expected, items: [{ meta, sha256: hash }] };
        return group === 'backups' && !expected.error ? { contacts: [], ...expected } : expected;
    }

    return Object.keys(groups).flatMap((group) =>
        (vectors[group] ?? []).map(({ file, password, ...expected }) => ({
            group,
            file,
            expected: inCurrentShape(group, expected),
            run: (core) =>
                outcomeOf(groups[group](core, readFile(file), { password, ...expected })),
        })),
    );
}
