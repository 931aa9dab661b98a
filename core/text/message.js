import { fromUtf8, toUtf8 } from '../bytes.js';
import { decrypt } from '../container/decrypt.js';
import { encrypt } from '../container/encrypt.js';
import { CodedError } from '../errors.js';
import { MAX_TEXT_BYTES } from '../limits.js';
import { memorySink, memorySource } from '../streams.js';
import { toBase64Url } from './base64url.js';
import { firstPayload, MESSAGE_PREFIX, payloadSource } from './blocks.js';

const META = { name: 'message.txt', mime: 'text/plain', kind: 'text' };

// The words after a message decode too, so its container need not reach the source's end.
const isMessage = ({ metas }) =>
    metas.length === 1 && metas[0].kind === META.kind && metas[0].size <= MAX_TEXT_BYTES;
const AS_MESSAGE = { withSets: false, accepts: isMessage };

export async function encryptText(context, { text, sender, recipients, signal }) {
    // No text has fewer bytes than units, so a huge one is refused without being encoded.
    const bytes = toUtf8(text.slice(0, MAX_TEXT_BYTES + 1));
    if (bytes.length > MAX_TEXT_BYTES) throw new CodedError('too_large');
    const items = [{ source: memorySource(bytes), meta: META }];
    const sink = memorySink();
    await encrypt(context, { items, sink, sender, recipients, signal });
    return MESSAGE_PREFIX + toBase64Url(sink.bytes());
}

export async function decryptText(context, { text, identities, contacts, signal }) {
    // On Hermes, each step over the longest message takes tens of milliseconds.
    const checkpoint = context.pacer.checkpointFor(signal, identities);
    await checkpoint();
    const payload = firstPayload(text, 'message');
    if (payload === undefined) throw new CodedError('not_encrypted');
    const sink = memorySink();
    const job = {
        source: payloadSource(payload),
        sinkFor: () => sink,
        identities,
        contacts,
        signal,
    };
    const { senderFingerprint, senderKnown } = await decrypt(context, job, AS_MESSAGE);
    await checkpoint();
    return { text: fromUtf8(sink.bytes()), senderFingerprint, senderKnown };
}
