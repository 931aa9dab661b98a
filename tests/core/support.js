import assert from 'node:assert/strict';
import nodeCrypto from 'node:crypto';
import { readFileSync } from 'node:fs';
import { mock } from 'node:test';

import { encodeCbor } from '../../core/cbor.js';
import { nobleEngine } from '../../core/engines/noble.js';
import { CodedError, createCore, nodeStyleEngine, webCryptoEngine } from '../../core/index.js';
import { memorySink, memorySource } from '../../core/streams.js';
import { keySetFrom } from './vector_cases.js';

export const CHUNK = 65536;
export const META = { name: 'report.pdf', mime: 'application/pdf', kind: 'file' };

export const THOROUGH = process.env.THOROUGH === '1';

/** Settings for fast-check: always the same inputs, and twenty times as many when thorough. */
export const seeded = (runs) => ({ seed: 768, numRuns: THOROUGH ? runs * 20 : runs });

export const ENGINES = [
    nobleEngine,
    nodeStyleEngine(nodeCrypto),
    webCryptoEngine(nodeCrypto.webcrypto.subtle),
];

const nodeEngine = nodeStyleEngine(nodeCrypto);

/** node:crypto with an scrypt that costs nothing, for tests that derive thousands of keys. */
export const quickEngine = {
    ...nodeEngine,
    scrypt: (password, salt) => nodeEngine.scrypt(password, salt, { N: 2, r: 1, p: 1 }),
};
export const quickCore = createCore(quickEngine);

function vectorSet(folder) {
    const read = (file) =>
        new Uint8Array(readFileSync(new URL(`../${folder}/${file}`, import.meta.url)));
    const readText = (file) => Buffer.from(read(file)).toString();
    return { folder, read, readText, vectors: JSON.parse(readText('vectors.json')) };
}

/** The vectors of versions 1 and 2, and of sets. Each has identities of its own. */
export const VECTOR_SETS = ['vectors', 'vectors_2', 'vectors_parts'].map(vectorSet);
export const [{ read: readVector, readText: readVectorText, vectors }] = VECTOR_SETS;

/** A new copy of one of the first vectors' key sets: 'ana', 'bo' or 'chie'. */
export const keysOf = (name) => keySetFrom(vectors.identities[name]);
export const [ana, bo, chie] = ['ana', 'bo', 'chie'].map(keysOf);

/** `count` key sets that are nobody in particular. */
export const strangers = (count) => Array.from({ length: count }, quickCore.generateKeys);

/** Bytes that look random, are the same on every run, and repeat in no chunk. */
export function sampleBytes(length) {
    const stream = nodeCrypto.createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16));
    return new Uint8Array(stream.update(new Uint8Array(length)));
}

export const metaBytes = (size, fields) =>
    encodeCbor({ name: META.name, mime: META.mime, size, kind: META.kind, ...fields });

export const itemOf = (bytes, meta = META) => ({ source: memorySource(bytes), meta });

/** A container from ana to bo, unless `job` says otherwise. */
export async function encryptItems(core, items, job) {
    const sink = memorySink();
    await core.encrypt({ items, sink, sender: ana, recipients: [bo], ...job });
    return sink.bytes();
}

/** The same for one item, whose `source` and `meta` the job may give. */
export function encryptBytes(core, plaintext, { source, meta = META, ...job } = {}) {
    return encryptItems(core, [{ source: source ?? memorySource(plaintext), meta }], job);
}

/** Opened by bo, who knows ana, unless `job` says otherwise. `plaintext` is the first item's. */
export async function decryptBytes(core, container, { sink, ...job } = {}) {
    const sinks = [];
    const sinkFor = (_, index) => (sinks[index] = sink ?? memorySink());
    const source = job.source ?? memorySource(container);
    const result = await core.decrypt({
        source,
        sinkFor,
        identities: [bo],
        contacts: [ana],
        ...job,
    });
    const plaintexts = sinks.map((one) => one.bytes());
    return { ...result, plaintexts, plaintext: plaintexts[0] };
}

/** The code that `action` fails with, or 'accepted'. Any other failure fails the test. */
export async function outcomeOf(action) {
    try {
        await action();
        return 'accepted';
    } catch (error) {
        if (error instanceof CodedError) return error.code;
        throw error;
    }
}

export const assertCode = async (action, code, message) =>
    assert.equal(await outcomeOf(action), code, message);

/** Without the diff of megabytes that a failed deepEqual would print. */
export const assertSameBytes = (actual, expected) =>
    assert.ok(Buffer.compare(actual, expected) === 0, 'the bytes differ');

/** Resolves to `{ result, draws }`: a copy of each array that `work` filled with randomness. */
export async function withDraws(work) {
    const draws = [];
    const { mock: spy } = mock.method(globalThis.crypto, 'getRandomValues', (bytes) => {
        nodeCrypto.randomFillSync(bytes);
        // noble leaves a clamped copy of an X25519 secret (see docs/security.md). An odd first byte
        // is never clamped, so that copy is not taken, one time in 32, for one of the core's own.
        bytes[0] |= 1;
        draws.push([...bytes]);
        return bytes;
    });
    try {
        const result = await work();
        // noble draws 16 bytes of its own, to blind a multiplication.
        const own = draws.filter(({ length }) => length !== 16);
        return { result, draws: own.map((draw) => Uint8Array.from(draw)) };
    } finally {
        spy.restore();
    }
}

/** For work that must be refused before it has any output. */
export const untouchedSink = { append: () => assert.fail('there was output') };
