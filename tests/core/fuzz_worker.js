// Feeds one parser hostile input. Anything but a result or a coded error ends the worker.
import assert from 'node:assert/strict';
import { parentPort, workerData } from 'node:worker_threads';

import fc from 'fast-check';

import { encodeCbor } from '../../core/cbor.js';
import {
    canEncryptFor,
    createCore,
    identifyText,
    isValidName,
    MAX_ARMOR_LENGTH,
} from '../../core/index.js';
import { cardFields } from '../../core/text/blocks.js';
import {
    armored,
    frameOf,
    PASSWORD,
    referenceBackup,
    referenceV1,
    referenceV2,
} from './reference.js';
import { isSoundPart, PART, PIECE } from './set_model.js';
import {
    assertSameBytes,
    bo,
    decryptBytes,
    ENGINES,
    META,
    metaBytes,
    outcomeOf,
    quickCore as core,
    readVector,
    readVectorText,
    sampleBytes,
    seeded,
} from './support.js';

// The worker's heap limit does not count array buffers.
const MAX_BUFFER_BYTES = 256 * 2 ** 20;

const TEXT = 'Привіт! こんにちは 👋\nsecond line\n';

const hex = (text) => Buffer.from(text, 'hex');
const join = (parts) => Buffer.concat(parts);

/** `original` with a few runs replaced, dropped or inserted. */
const mutated = (original, insertion, concat) =>
    fc
        .array(fc.tuple(fc.oneof(fc.nat(40), fc.nat(original.length)), fc.nat(3), insertion), {
            minLength: 1,
            maxLength: 3,
        })
        .map((edits) =>
            edits.reduce(
                (value, [at, dropped, added]) =>
                    concat([value.slice(0, at), added, value.slice(at + dropped)]),
                original,
            ),
        );

const mutatedBytes = (bytes) => mutated(bytes, fc.uint8Array({ maxLength: 3 }), join);

// Huge and endless lengths, odd numbers, and every tag that cbor-x gives a meaning.
const CBOR_PIECES = `00 17 20 40 60 6176 80 81 82 84 a0 a1 a2 e0 f4 f6 f7 ff 5f 7f 9f bf f97e00
    fb7ff0000000000000 1bffffffffffffffff 3bffffffffffffffff 5affffffff 7a7fffffff 9affffffff
    9a00ffffff baffffffff 9b00000000ffffffff c0 c1 c2 c3 c4 c5 c6 ce cf d81b d81b8266526567457870
    d81b82654572726f72 d81c d81d00 d81c81d81d00 d83384 d840 d845 d856 d869 d8d8 d8e1 d90102 d90103
    d9d9f7 d9dff9 d9dffe d9dfff d9e000 19e000 da53687264 695f5f70726f746f5f5f`
    .split(/\s+/)
    .map(hex);

/** Runs of those pieces, some repeated until they nest as deep as `maxBytes` allows. */
function hostileItem(maxBytes) {
    const piece = fc.oneof(
        { arbitrary: fc.constantFrom(...CBOR_PIECES), weight: 5 },
        fc.uint8Array({ maxLength: 4 }),
    );
    const repeats = fc.oneof({ arbitrary: fc.constant(1), weight: 9 }, fc.nat(maxBytes));
    const run = fc.tuple(piece, repeats).map(([bytes, count]) => join(Array(count).fill(bytes)));
    return fc.array(run, { maxLength: 6 }).map((runs) => join(runs).subarray(0, maxBytes));
}

/** The CBOR of `fields` with a hostile value in a known or unknown field, mutated, or replaced. */
function hostileCbor(fields, maxBytes) {
    const anyValue = fc.anything({ withBigInt: true, withTypedArray: true, withDate: true });
    const value = fc.oneof(hostileItem(maxBytes), anyValue.map(encodeCbor));
    const withValue = fc
        .tuple(fc.constantFrom(...Object.keys(fields), 'extra'), value)
        .map(([key, bytes]) => {
            const { [key]: replaced, ...rest } = fields;
            return join([encodeCbor({ ...rest, [key]: 0 }).subarray(0, -1), bytes]);
        });
    return fc.oneof(withValue, mutatedBytes(encodeCbor(fields)), hostileItem(maxBytes));
}

const textPiece = fc.oneof(
    fc.constantFrom(
        'DFMSG1:',
        'DFCARD1:',
        'REZYM',
        'pGRuYW1l',
        'A',
        '> ',
        '\u200B',
        '\uD800',
        '=',
        '=\n',
        '|',
        '—',
    ),
    fc.string({ unit: 'binary', maxLength: 3 }),
);
const longText = fc
    .array(fc.tuple(textPiece, fc.constantFrom(1, 1, 1, 9, 2 ** 17)), { maxLength: 6 })
    .map((runs) => runs.map(([piece, count]) => piece.repeat(count)).join(''))
    .map((text) => text.slice(0, MAX_ARMOR_LENGTH + 1));
const mutatedText = (text) => mutated(text, textPiece, (parts) => parts.join(''));

async function openContainer(bytes, reader) {
    const { metas, plaintexts } = await decryptBytes(reader, bytes);
    assert.ok(isSoundPart(metas));
    metas.forEach(({ part, piece, ...meta }, at) => {
        assert.deepEqual(Object.keys(meta), ['name', 'mime', 'size', 'kind']);
        assert.deepEqual([typeof meta.name, typeof meta.mime], ['string', 'string']);
        assert.equal(meta.size, plaintexts[at].length);
    });
}

const cores = ENGINES.map((engine) => createCore(engine));
const openOnAnEngine = (bytes) => openContainer(bytes, cores[bytes.length % cores.length]);

const ITEMS = [0, 70, 3].map((size) => [metaBytes(size), sampleBytes(size)]);

/** A container whose tags are all right, and one of whose frames says anything. */
const hostileFrames = fc
    .tuple(fc.nat(ITEMS.length), fc.nat(2), fc.oneof(fc.nat(400), fc.nat(2 ** 24 - 1)))
    .map(([target, ...said]) => {
        let record = 0;
        return referenceV2(ITEMS, {
            frame: (...truth) => frameOf(...(record++ === target ? said : truth)),
        });
    });

function openCard(text) {
    identifyText(text);
    const { name, kemPublic, x25519Public } = core.decodeCard(text);
    assert.deepEqual([isValidName(name), kemPublic.length, x25519Public.length], [true, 1184, 32]);
}

async function openMessage(text) {
    const opened = await core.decryptText({ text, identities: [bo] });
    assert.equal(opened.text, TEXT);
}

async function openThread(text) {
    core.findBlocks(text, { withMangled: true });
    for (const block of core.findBlocks(text)) {
        await (block.type === 'card' ? openCard : openMessage)(block.text);
    }
}

async function openBackup(bytes) {
    const { name, fingerprint, contacts } = await core.importBackup(bytes, PASSWORD);
    assert.deepEqual([isValidName(name), fingerprint], [true, bo.fingerprint]);
    for (const contact of contacts) {
        assert.ok(isValidName(contact.name) && canEncryptFor(contact));
        assert.equal(typeof contact.verified, 'boolean');
    }
}

/** Of sealed bytes, only a mutation that changed nothing may open. */
const mutationsOf = (original, open) => [
    mutatedBytes(original),
    async (bytes) => {
        await open(bytes);
        assertSameBytes(bytes, original);
    },
];

const PUBLIC_KEYS = { kem: bo.kemPublic, x25519: bo.x25519Public };
const CARD_TEXT = core.encodeCard({ name: 'Bo', ...bo });
const CARD = Object.fromEntries(cardFields(CARD_TEXT.slice('DFCARD1:'.length)));
const CONTACT = { name: 'Bo', ...PUBLIC_KEYS, verified: true };
const BACKUP = {
    name: 'Bo',
    kemSecret: bo.kemSecret,
    x25519Secret: bo.x25519Secret,
    ...PUBLIC_KEYS,
    contacts: [CONTACT],
};
const BEFORE_CONTACT = encodeCbor({ ...BACKUP, contacts: [0] }).subarray(0, -1);

const MESSAGE = armored(
    'DFMSG1:',
    referenceV2([[metaBytes(Buffer.byteLength(TEXT), { kind: 'text' }), Buffer.from(TEXT)]]),
);
const THREAD = [MESSAGE, CARD_TEXT, MESSAGE].join('\n> ');

const hostileMeta = hostileCbor({ ...META, size: 0 }, 4000);

/** A container of one item of 70 bytes, whose meta ends with the key `last` and that value. */
function endingWith(last, value, fields) {
    const head = metaBytes(70, { ...fields, [last]: 0 }).subarray(0, -1);
    return referenceV2([[join([head, value]), sampleBytes(70)]]);
}

const hostilePart = hostileCbor(PART, 3800).map((value) => endingWith('part', value));
const hostilePiece = hostileCbor(PIECE, 3800).map((value) =>
    endingWith('piece', value, { part: PART }),
);
const hostileSetMeta = hostileCbor({ ...META, size: 70, part: PART, piece: PIECE }, 3700).map(
    (meta) => referenceV2([[meta, sampleBytes(70)]]),
);

const TARGETS = {
    'container 1': mutationsOf(readVector('shared_ephemeral.dfx'), openOnAnEngine),
    'container 2': mutationsOf(referenceV2(ITEMS), openOnAnEngine),
    'sealed meta 1': [hostileMeta.map((meta) => referenceV1(meta)), openOnAnEngine],
    'sealed meta 2': [hostileMeta.map((meta) => referenceV2([...ITEMS, [meta]])), openOnAnEngine],
    'sealed part': [hostilePart, openOnAnEngine],
    'sealed piece': [hostilePiece, openOnAnEngine],
    'sealed set meta': [hostileSetMeta, openOnAnEngine],
    'sealed frames': [hostileFrames, openOnAnEngine],
    card: [hostileCbor(CARD, 60000).map((bytes) => armored('DFCARD1:', bytes)), openCard],
    'card armor': [
        fc.oneof(mutatedText(readVectorText('card_quoted_reply.txt')), longText),
        openCard,
    ],
    'message armor': [
        fc.oneof(
            mutatedText(readVectorText('message_quoted_reply.txt')),
            mutatedText(MESSAGE),
            longText,
        ),
        openMessage,
    ],
    thread: [mutatedText(THREAD), openThread],
    backup: mutationsOf(referenceBackup(encodeCbor(BACKUP)), openBackup),
    'sealed backup': [hostileCbor(BACKUP, 14000).map(referenceBackup), openBackup],
    'sealed contact': [
        hostileCbor(CONTACT, 14000).map((bytes) => referenceBackup(join([BEFORE_CONTACT, bytes]))),
        openBackup,
    ],
};

const [inputs, open] = TARGETS[workerData.target];
const outcomes = {};
const property = fc.asyncProperty(inputs, async (input) => {
    const outcome = await outcomeOf(() => open(input));
    outcomes[outcome] = (outcomes[outcome] ?? 0) + 1;
    assert.ok(process.memoryUsage().arrayBuffers < MAX_BUFFER_BYTES);
});
await fc.assert(property, { ...seeded(workerData.runs), endOnFailure: true });
parentPort.postMessage(outcomes);
