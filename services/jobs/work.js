import { containerSize } from '../../core/index.js';
import { senderKeysOf } from '../people/contacts.js';
import { identify, misplaced } from './file_reading.js';
import { messageFile } from './messages.js';
import { safeFileName } from './file_names.js';
import { BINARY_TYPE, isMediaType, kindOf, typeOf } from '../../core/file_types.js';
import { publicKeysOf } from '../people/records.js';

/**
 * What differs between the two directions of a job. `prepare` runs once with the key sets of
 * `identities`, and returns the function that turns one source into `{ name, mime, ...facts }`.
 */
export function encryptWork({ core, audience, numbered }) {
    return {
        area: 'sealed',
        identities: [audience.sender],
        outputSize: (size) => containerSize(size, audience.recipients.length),

        prepare([sender]) {
            const recipients = audience.recipients.map(publicKeysOf);
            return async (stream, id) => {
                const { name, mime: claimed } = stream.source;
                const mime = isMediaType(claimed) ? claimed : typeOf(name);
                const meta = { name, mime, kind: kindOf(mime) };
                await core.encrypt({ ...stream, meta, sender, recipients });
                return { name: `${numbered(safeFileName(name), id)}.dfx`, mime: BINARY_TYPE };
            };
        },
    };
}

export function decryptWork({ core, document, numbered }) {
    async function open(stream, keys) {
        const { type, text } = await identify(stream.source);
        if (type === 'container') return core.decrypt({ ...stream, ...keys });
        if (type !== 'message') throw misplaced(type, 'not_encrypted');
        const { text: message, ...sender } = await core.decryptText({ text, ...keys });
        const { name, mime, bytes } = messageFile(message);
        await stream.sink.append(bytes);
        return { meta: { name, mime, kind: 'text' }, ...sender };
    }

    return {
        area: 'plain',
        identities: document.identities,
        outputSize: (size) => size,

        prepare(identities) {
            const contacts = senderKeysOf(document.contacts);
            return async (stream, id) => {
                const { meta, ...sender } = await open(stream, { identities, contacts });
                const name = numbered(safeFileName(meta.name), id);
                return {
                    name,
                    mime: typeOf(name, meta.mime),
                    sender,
                    isMessage: meta.kind === 'text',
                };
            };
        },
    };
}

/** The most extra space in use at any moment while `items` are worked on in order. */
export function spaceNeeded(items, work) {
    let used = 0;
    let peak = 0;
    for (const item of items) {
        const size = item.size ?? 0;
        used += work.outputSize(size);
        peak = Math.max(peak, used + (item.needsCopy ? size : 0));
        if (item.owned && work.area === 'sealed') used -= size;
    }
    return peak;
}
