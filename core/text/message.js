import { decodePayload, findPayloads } from './blocks.js';
import { toBase64Url } from './base64url.js';
import { fromUtf8, toUtf8 } from '../bytes.js';
import { containerSize, decrypt, encrypt } from '../container/encrypt.js';
import { CodedError } from '../errors.js';
import { MAX_RECIPIENTS, MAX_TEXT_BYTES } from '../limits.js';
import { memorySink, memorySource } from '../streams.js';

const PREFIX = 'DFMSG1:';
// The base64url digits that a container's magic fixes.
const PAYLOAD_START = 'REZYM';
const META = { name: 'message.txt', mime: 'text/plain', kind: 'text' };
const MAX_CONTAINER_BYTES = containerSize(MAX_TEXT_BYTES, MAX_RECIPIENTS);

const findMessage = (text) =>
    findPayloads(text, PREFIX).find((payload) => payload.startsWith(PAYLOAD_START));

// The words after a message decode too, so its container need not reach the source's end.
const isWholeMessage = ({ meta, length, sourceSize }) =>
    meta.kind === META.kind && meta.size <= MAX_TEXT_BYTES && length <= sourceSize;

/** Whether `text` holds a message, be it whole or cut short. */
export const hasMessage = (text) => findMessage(text) !== undefined;

export async function encryptText(context, { text, sender, recipients, signal }) {
    // No text has fewer bytes than units, so a huge one is refused without being encoded.
    const bytes = toUtf8(text.slice(0, MAX_TEXT_BYTES + 1));
    if (bytes.length > MAX_TEXT_BYTES) throw new CodedError('too_large');
    const source = memorySource(bytes);
    const sink = memorySink();
    await encrypt(context, { source, sink, meta: META, sender, recipients, signal });
    await context.pacer.checkpointFor(signal, [sender])();
    return PREFIX + toBase64Url(sink.bytes());
}

export async function decryptText(context, { text, identities, contacts, signal }) {
    // On Hermes, each step over the longest message takes tens of milliseconds.
    const checkpoint = context.pacer.checkpointFor(signal, identities);
    await checkpoint();
    const payload = findMessage(text);
    if (payload === undefined) throw new CodedError('not_encrypted');
    await checkpoint();
    const source = memorySource(decodePayload(payload, MAX_CONTAINER_BYTES));
    const sink = memorySink();
    const job = { source, sink, identities, contacts, signal };
    const { senderFingerprint, senderKnown } = await decrypt(context, job, isWholeMessage);
    await checkpoint();
    return { text: fromUtf8(sink.bytes()), senderFingerprint, senderKnown };
}
