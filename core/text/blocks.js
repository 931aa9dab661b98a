// Finds cards and messages in the text that mail and chat programs have made of them.
import { NO_BYTES, startsWith } from '../bytes.js';
import { decodeLeadingMap, encodeCbor } from '../cbor.js';
import { CodedError } from '../errors.js';
import { MAX_ARMOR_LENGTH, MAX_BLOCKS } from '../limits.js';
import { base64UrlLength, fromBase64Url, NOT_BASE64URL } from './base64url.js';

export const CARD_PREFIX = 'DFCARD1:';
export const MESSAGE_PREFIX = 'DFMSG1:';

const PREFIX = new RegExp(`(${CARD_PREFIX}|${MESSAGE_PREFIX})`);
const SOFT_BREAK = /=[ \t]*[\r\n]/g;
const FILLER = /[\s\u0085\0>|\p{Cf}]+/gu;
const DASH = /[\u2013\u2014]/g;

// The base64url digits that a container's magic fixes, and the first of any CBOR map.
const MESSAGE_START = 'REZYM';
const CBOR_MAP_START = /^[o-v]/;
const CARD_KEYS = ['name', 'kem', 'x25519', 'sum', 'v'].map(encodeCbor);
const LETTER_V = 0x76;
// Forty times a card of today. It bounds the work that a hostile one can ask of the decoder.
const MAX_CARD_BYTES = 64 * 1024;
// A failed decoding is slow, so a text with more prefixes is refused before any is decoded.
const MAX_PREFIXES = 1000;
// Shorter than any card or message, and longer than prose runs without punctuation.
const MIN_MANGLED_LENGTH = 1000;

/** A payload's bytes as a source, decoded as they are read. */
export function payloadSource(payload) {
    const size = Math.floor((payload.length * 3) / 4);
    function read(offset, length) {
        const skipped = offset % 3;
        const digits = payload.slice(
            base64UrlLength(offset - skipped),
            base64UrlLength(Math.min(size, offset + length)),
        );
        return fromBase64Url(digits).subarray(skipped);
    }
    return { size, read };
}

const mapBytes = (payload) =>
    CBOR_MAP_START.test(payload) ? payloadSource(payload).read(0, MAX_CARD_BYTES) : NO_BYTES;

/** The CBOR map at the start of a card's payload, or null if there is none that has a `v`. */
export function cardFields(payload) {
    const bytes = mapBytes(payload);
    const fields = bytes.includes(LETTER_V) ? decodeLeadingMap(bytes) : null;
    return fields?.has('v') ? fields : null;
}

function beginsLikeCard(payload) {
    const afterHead = mapBytes(payload).subarray(1);
    return afterHead.length > 0 && CARD_KEYS.some((key) => startsWith(afterHead, key));
}

const isBlock = ({ type, payload }) =>
    type === 'card' ? cardFields(payload) !== null : payload.startsWith(MESSAGE_START);

const isMoreThanMention = ({ type, payload }) =>
    payload.length >= MIN_MANGLED_LENGTH || (type === 'card' && beginsLikeCard(payload));

/**
 * `{ type, payload }` for each prefix, up to one more than the limit. A payload may run on into the
 * words after it: only its own structure says where it ends.
 */
function candidatesIn(text) {
    const parts = text
        .replace(SOFT_BREAK, '')
        .replace(FILLER, '')
        .replace(DASH, '--')
        .split(PREFIX, 2 * (MAX_PREFIXES + 1) + 1);
    const candidates = [];
    for (let at = 1; at < parts.length; at += 2) {
        const [payload] = parts[at + 1].split(NOT_BASE64URL, 1);
        candidates.push({ type: parts[at] === CARD_PREFIX ? 'card' : 'message', payload });
    }
    return candidates;
}

function assertWithin(limit, count) {
    if (count > limit) throw new CodedError('too_large');
}

function blocksIn(text, withMangled) {
    assertWithin(MAX_ARMOR_LENGTH, text.length);
    const candidates = candidatesIn(text);
    assertWithin(MAX_PREFIXES, candidates.length);
    const blocks = new Set();
    for (const candidate of candidates) {
        if (isBlock(candidate)) assertWithin(MAX_BLOCKS, blocks.add(candidate).size);
    }
    return candidates.filter((one) => blocks.has(one) || (withMangled && isMoreThanMention(one)));
}

/**
 * Every card and message in `text`, in order, as `{ type, text }`. A cut message is one too.
 * `withMangled` also lists those that are too cut or changed to count as blocks.
 */
export const findBlocks = (text, { withMangled } = {}) =>
    blocksIn(text, withMangled).map(({ type, payload }) => ({
        type,
        text: (type === 'card' ? CARD_PREFIX : MESSAGE_PREFIX) + payload,
    }));

/** The payload of the first block of this type, or undefined. */
export const firstPayload = (text, type) =>
    blocksIn(text).find((block) => block.type === type)?.payload;

/**
 * 'message', 'card' or null. One that is cut or mangled counts; a prefix that is only mentioned
 * does not. A text with both is a message. Never throws: of a text that is over a limit, it reads
 * the start.
 */
export function identifyText(text) {
    const candidates = candidatesIn(text.slice(0, MAX_ARMOR_LENGTH));
    const holds = (type) =>
        candidates.some((one) => one.type === type && (isMoreThanMention(one) || isBlock(one)));
    return ['message', 'card'].find(holds) ?? null;
}
