import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { MAX_ARMOR_LENGTH } from '../../../core/index.js';
import { identify, misfit } from '../../files/file_reading.js';
import { withSource } from '../../files/item.js';
import { messageFile } from '../../messages/messages.js';

const HEAD_BYTES = 64;
// Hashed in JavaScript, this much takes a phone about a frame.
const HASHED_AT_ONCE = 8192;

/** A sink for bytes that are only checked. */
export const NOWHERE = { append() {} };

const senderOf = ({ senderFingerprint, senderKnown }) => ({ senderFingerprint, senderKnown });

/** What the job remembers of a container that has passed: see `container` in job_state.js. */
function describe({ containerId, metas: [first], ...proof }) {
    const container = { id: containerId, sender: senderOf(proof) };
    if (first.part) {
        const { set, number, count } = first.part;
        const setId = [proof.senderFingerprint, bytesToHex(set), count].join(':');
        container.part = { set: setId, number, count };
    }
    if (first.piece) {
        const { offset, ...meta } = first.piece;
        container.piece = { index: first.part.index, offset, length: first.size, meta };
    }
    return container;
}

/** An id that is equal only for the very same text. */
async function idOfText(text, pause) {
    const hash = sha256.create();
    for (let at = 0; at < text.length; at += HASHED_AT_ONCE) {
        await pause();
        hash.update(utf8ToBytes(text.slice(at, at + HASHED_AT_ONCE)));
    }
    return bytesToHex(hash.digest());
}

/** Spares a large file that is not encrypted the copy, for which there may be no room. */
async function refuseUncopied(files, item) {
    const head =
        item.needsCopy && item.size > MAX_ARMOR_LENGTH && (await files.peek(item, HEAD_BYTES));
    if (!head) return;
    const content = await identify({
        size: item.size,
        read: (offset, length) => head.subarray(offset, offset + length),
    });
    if (content.type !== 'container') throw misfit(content, 'encrypted');
}

/**
 * Reads and checks inputs with one run's `keys`. Each call takes the core's `sinkFor`, `onListed`
 * and `onProgress` as its `handlers`.
 */
export function createInputReader({ core, files, inbox, messages }, keys, signal) {
    async function readContainer(source, handlers) {
        const opened = await core.decrypt({ ...keys, ...handlers, source, signal });
        const container = describe(opened);
        const originAt = (position) => ({
            sender: container.sender,
            place: container.part && {
                set: container.part.set,
                index: opened.metas[position].part.index,
            },
        });
        return { container, originAt };
    }

    async function readMessages(text, { sinkFor }, { container: before }) {
        const { messages: outcomes, cards } = await messages.open(text, { signal });
        if (cards.text && !before) inbox.add([{ type: 'card', text: cards.text }]);
        const failures = outcomes.flatMap(({ error }) => error ?? []);
        if (failures.length === outcomes.length) throw failures[0];

        for (const [position, outcome] of outcomes.entries()) {
            if (outcome.error) continue;
            const { bytes, ...meta } = messageFile(outcome.text);
            await (await sinkFor({ ...meta, kind: 'text' }, position)).append(bytes);
        }
        const container = {
            id: await idOfText(text, core.pause),
            unopened: [...failures, ...cards.errors],
        };
        return { container, originAt: (position) => ({ sender: senderOf(outcomes[position]) }) };
    }

    return {
        /**
         * Reads a container, or a text with messages. Resolves to `{ container, originAt }`, where
         * `originAt(position)` is an item's `{ sender, place }`.
         */
        async readAny(input, handlers) {
            const { item } = input;
            async function read(source) {
                const content = item.content ?? (await identify(source));
                if (content.type === 'container') return readContainer(source, handlers);
                if (content.type === 'message') return readMessages(content.text, handlers, input);
                throw misfit(content, 'encrypted');
            }
            await refuseUncopied(files, item);
            return withSource(files, item, read, signal);
        },

        /** Reads an input that has passed as a part before. Resolves to what it is now. */
        async readPart({ item }, handlers) {
            const read = (source) => readContainer(source, handlers);
            return (await withSource(files, item, read, signal)).container;
        },
    };
}
