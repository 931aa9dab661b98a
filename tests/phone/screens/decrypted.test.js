/** The Decrypted screen: whom each item stands under, in what order, and which ones a tap sends on. */
import { screen, within } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { typeOf } from '../../../core/file_types.js';
import { memorySink, memorySource } from '../../../core/streams.js';
import words from '../../../locales/en.json';
import { rankNames, sectionsOf } from '../../../pages/decrypt/sections';
import phone from '../fakes';
import { contents, isIos } from '../helpers';
import { ana, core, someone, startKnowing, write } from './correspondents';
import * as user from './driver';

const HIDDEN = { includeHiddenElements: true };

const [chie, dan, stranger] = ['Chie', 'Dan', ''].map((name) => someone(name));

/** A container for Ana in which each file holds its own name. With a `set`, its files are one. */
async function sentBy(sender, names, set) {
    const items = names.map((name, index) => ({
        source: memorySource(Buffer.from(name)),
        meta: {
            name,
            mime: typeOf(name),
            kind: 'file',
            ...(set && { part: { set, number: 1, index, count: names.length } }),
        },
    }));
    const sink = memorySink();
    await core.encrypt({ items, sink, sender, recipients: [ana] });
    return { name: `${names[0]}.dfx`, bytes: sink.bytes() };
}

async function open(...documents) {
    await startKnowing(chie, dan);
    await user.decrypt(...(await Promise.all(documents)));
    await user.sees('Decrypted');
}

/** The senders and the names of their files, from the top of the list. */
const listed = () =>
    within(screen.getByTestId('outcome'))
        .getAllByText(/^From |^Unknown sender$|\.(jpg|mp4|pdf)$|^hello/, HIDDEN)
        .map(({ props }) => props.children);

const lists = (...lines) => user.until(() => expect(listed()).toEqual(lines));
const shared = () => phone.shared.map(({ files }) => contents(files).map(([, text]) => text));
const inViewer = () => within(screen.getByTestId('viewer'));
const showsCheck = (place) => place.UNSAFE_queryAllByProps({ name: 'check-bold' }).length > 0;

afterEach(() => jest.restoreAllMocks());

test('each sender has one heading over their own files, which are sorted by name', async () => {
    await open(
        sentBy(chie, ['c10.pdf']),
        sentBy(stranger, ['s2.pdf']),
        sentBy(dan, ['d.pdf', 'd.mp4']),
        sentBy(chie, ['c9.pdf']),
        sentBy(stranger, ['s1.pdf']),
    );
    await lists(
        ...['From Chie', 'c9.pdf', 'c10.pdf'],
        ...['Unknown sender', 's1.pdf', 's2.pdf'],
        ...['From Dan', 'd.mp4', 'd.pdf'],
    );
    expect(screen.getAllByText(/only a claim/)).toHaveLength(1);
});

test('a set keeps the order in which it was sent, and a video shows its name and size', async () => {
    await open(sentBy(chie, ['a.mp4']), sentBy(chie, ['z.mp4', 'mm.mp4'], new Uint8Array(16)));
    const tiles = await user.until(() => screen.getAllByTestId('opened'));
    const texts = (tile) => within(tile).getAllByText(/\w/, HIDDEN);
    expect(tiles.map((tile) => texts(tile).map(({ props }) => props.children))).toEqual([
        ['z.mp4', '5 B'],
        ['mm.mp4', '6 B'],
        ['a.mp4', '5 B'],
    ]);
});

test('the messages of a thread keep their order, under their own senders', async () => {
    const said = [
        [dan, 'hello z'],
        [dan, 'hello a'],
        [chie, 'hello m'],
    ];
    const blocks = said.map(([sender, text]) => write(sender, text));
    const thread = { name: 'thread.txt', bytes: (await Promise.all(blocks)).join('\n\n') };
    await open(thread, sentBy(chie, ['c.pdf']));
    await lists('From Dan', 'hello z', 'hello a', 'From Chie', 'hello m', 'c.pdf');
});

test('a file that only claims a fingerprint is never put with those that proved it', () => {
    const output = (name, senderKnown, place) => ({
        name,
        place,
        sender: { senderFingerprint: chie.fingerprint, senderKnown },
    });
    const outputs = [
        output('second', true, { set: 's', index: 1 }),
        output('claimed', false),
        output('other set', true, { set: 't', index: 0 }),
        output('first', true, { set: 's', index: 0 }),
    ];
    const sections = sectionsOf(outputs, rankNames(['claimed'], 'en'));
    expect(
        sections.map(({ sender, others }) => [sender.senderKnown, others.map(({ name }) => name)]),
    ).toEqual([
        [true, ['first', 'second', 'other set']],
        [false, ['claimed']],
    ]);
});

test('a tick on a row, a tile or in the viewer sends that file and no other', async () => {
    await open(sentBy(chie, ['1.jpg', '2.jpg', '3.jpg', '4.mp4', '5.pdf', '6.pdf']));
    await user.tick('2.jpg');
    await user.tick('Select all');
    await user.sees(/^6 of 6 selected/);
    await user.tick('Select all');
    for (const name of ['1.jpg', '4.mp4', '5.pdf', '6.pdf', '5.pdf']) await user.tick(name);
    await user.tap('Show 2.jpg');
    await user.tap('Next picture');
    await user.tick('3.jpg');
    expect(inViewer().getByRole('checkbox')).toBeChecked();
    expect(showsCheck(inViewer())).toBe(true);
    await user.tap('Close');

    await user.sees('4 of 6 selected · 20 B');
    const states = screen.getAllByRole('checkbox', { checked: true });
    expect(states.map(({ props }) => props.accessibilityLabel)).toEqual(
        ['1.jpg', '3.jpg', '4.mp4', '6.pdf'].map((name) => `${name}, 5 B`),
    );
    const drawn = screen.getAllByTestId('opened').map((one) => showsCheck(within(one)));
    expect(drawn).toEqual([true, false, true, true, false, true]);
    await user.tap('Share \\(4\\)');
    await user.until(() => expect(shared()).toEqual([['1.jpg', '3.jpg', '4.mp4', '6.pdf']]));
});

test('the viewer keeps to one sender, and its Share sends only the picture in view', async () => {
    await open(sentBy(stranger, ['0.jpg']), sentBy(chie, ['1.jpg', '2.jpg', '2.mp4', '3.jpg']));
    await user.tick('3.jpg');
    await user.tap('Show 1.jpg');
    await user.sees('1 of 3');
    expect(screen.getByRole('button', { name: 'Previous picture' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();

    await user.tap('Next picture');
    await user.tap('Share 2.jpg');
    await user.until(() => expect(shared()).toEqual([['2.jpg']]));
    // iOS knows that it went, so its file is deleted and the next picture takes its place.
    await user.sees(isIos ? '2 of 2' : words.result.offered);
    expect(inViewer().getByText(isIos ? '3.jpg' : '2.jpg')).toBeOnTheScreen();
});

test('a saved photo reads as saved, and only it is decrypted again', async () => {
    await open(sentBy(chie, ['1.jpg', '2.jpg', '3.jpg']));
    await user.tick('1.jpg');
    await user.tick('2.jpg');
    await user.tap('Save to Photos \\(2\\)');
    await user.sees('0 of 1 selected');
    expect(screen.getAllByText('In Photos')).toHaveLength(2);
    expect(screen.UNSAFE_queryAllByProps({ name: 'file-lock-outline' })).toEqual([]);

    await user.tap('Decrypt again, 2.jpg');
    await user.find('button', 'Show 2.jpg');
    expect(screen.queryByRole('button', { name: 'Show 1.jpg' })).toBeNull();
});

test('a tap shows the file that was tapped, also after others have been saved', async () => {
    await open(sentBy(chie, ['1.jpg', '2.jpg', '3.jpg', 'a.txt', 'b.txt']));
    await user.tick('1.jpg');
    await user.tap('Save to Photos \\(1\\)');
    await user.sees('In Photos');
    await user.tap('Show 2.jpg');
    await user.sees('1 of 2');
    expect(inViewer().getByText('2.jpg')).toBeOnTheScreen();
    await user.tap('Close');

    await user.tap('Show b.txt');
    await user.until(() => expect(screen.getByTestId('long-text')).toHaveTextContent('b.txt'));
});

test('Back closes the viewer, and leaves the files open', async () => {
    const handlers = new Set();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
        handlers.add(handler);
        return { remove: () => handlers.delete(handler) };
    });
    const goBack = () => user.happens(() => [...handlers].reverse().some((handler) => handler()));

    await open(sentBy(chie, ['1.jpg', '2.jpg']));
    await user.tap('Show 2.jpg');
    await user.sees('2 of 2');
    await goBack();
    expect(screen.queryByTestId('viewer')).toBeNull();
    await user.sees('0 of 2 selected');
    await goBack();
    await user.find('button', 'Settings');
});
