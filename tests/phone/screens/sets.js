/** Files as they pass between Ana's phone and other people's. */
import { screen, within } from '@testing-library/react-native';
import { typeOf } from '../../../core/file_types.js';
import { memorySink, memorySource } from '../../../core/streams.js';
import { CAPS } from '../../../services/sending/packing.js';
import phone from '../fakes';
import { textOf } from '../helpers';
import { ana, core } from './correspondents';
import * as user from './driver';

/** For one test file, makes the caps a five-hundredth of the real ones, which the browser's tests use. */
export function shrinkCaps() {
    const real = { ...CAPS };
    beforeAll(() => Object.keys(CAPS).forEach((way) => (CAPS[way] /= 500)));
    afterAll(() => Object.assign(CAPS, real));
}

/** Every stretch of it is different, so that a misplaced piece shows. */
export function shot(name, size = 100) {
    const lines = Array.from({ length: size / 20 }, (_, at) => `${user.MARKER} ${name} ${at}`);
    return { name, bytes: lines.join().slice(0, size) };
}

/** A container for Ana. A file's other fields, such as `part`, go into its meta. */
export async function containerFrom(sender, files, recipient = ana) {
    const items = files.map(({ name, bytes, ...meta }) => ({
        source: memorySource(new Uint8Array(Buffer.from(bytes))),
        meta: { name, mime: typeOf(name), kind: 'file', ...meta },
    }));
    const sink = memorySink();
    await core.encrypt({ items, sink, sender, recipients: [recipient] });
    return { name: 'attachment.dfx', bytes: sink.bytes() };
}

/** A set for Ana with a part for each file, or for each `pieceSize` bytes of a larger one. */
export function partsFrom(sender, files, pieceSize = 1000) {
    const set = crypto.getRandomValues(new Uint8Array(16));
    const items = files.flatMap(({ name, bytes }, index) => {
        if (bytes.length <= pieceSize) return { name, bytes, index };
        const whole = { name, mime: typeOf(name), kind: 'file', size: bytes.length };
        return Array.from({ length: Math.ceil(bytes.length / pieceSize) }, (_, at) => ({
            name: `${name}.00${at + 1}`,
            bytes: bytes.slice(at * pieceSize, (at + 1) * pieceSize),
            piece: { ...whole, offset: at * pieceSize },
            index,
        }));
    });
    const partOf = ({ index, ...item }, at) =>
        containerFrom(sender, [
            { ...item, part: { set, number: at + 1, index, count: files.length } },
        ]);
    return Promise.all(items.map(partOf));
}

/** What `person` finds in a container, with each item's `text`, or null if it is not for them. */
export async function openedBy(person, { bytes }) {
    const sinks = [];
    function sinkFor() {
        sinks.push(memorySink());
        return sinks.at(-1);
    }
    try {
        const opened = await core.decrypt({
            identities: [person],
            source: memorySource(bytes),
            sinkFor,
        });
        const items = opened.metas.map((meta, at) => ({
            ...meta,
            text: textOf(sinks[at].bytes()),
        }));
        return { ...opened, items };
    } catch (error) {
        if (error.code === 'not_for_you') return null;
        throw error;
    }
}

/** Each `[name, text]` that `person` gets out of `containers`, whose pieces must be in order. */
export async function contentsFor(person, containers) {
    const found = [];
    for (const container of containers) {
        for (const { name, piece, text } of (await openedBy(person, container))?.items ?? []) {
            if (piece?.offset) found.at(-1)[1] += text;
            else found.push([piece?.name ?? name, text]);
        }
    }
    return found;
}

export const sharedFiles = () => phone.shared.flatMap(({ files }) => files);
export const filesIn = (area) => phone.appFiles().filter(({ path }) => path.includes(`/${area}/`));

export async function handOver(...files) {
    await user.happens(() => phone.share({ documents: files.map(phone.addDocument) }));
    await user.waits();
}

/** One tap a part. */
export async function shareParts(first, last, total) {
    for (let number = first; number <= last; number += 1)
        await user.tap(`Share part ${number} of ${total}`);
}

/** The words on a row, without its icons, which are text too. */
const wordsOn = (row) =>
    within(row)
        .getAllByText(/\w/)
        .map(({ props }) => props.children)
        .join(' | ');

/** Waits until Home is up, and the rows of its tab match `patterns` from the top. */
export const listIs = (...patterns) =>
    user.until(() => {
        expect(screen.getByLabelText('Settings')).toBeOnTheScreen();
        expect(screen.queryAllByTestId('entry').map(wordsOn)).toEqual(
            patterns.map((pattern) => expect.stringMatching(pattern)),
        );
    });
