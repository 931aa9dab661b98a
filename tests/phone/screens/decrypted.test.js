/** The Decrypted screen: whom each item stands under, in what order, and which ones a tap sends on. */
import { screen, within } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { jpeg } from '../../services/picture_samples';
import phone from '../fakes';
import { contents } from '../helpers';
import { someone, startKnowing } from './correspondents';
import * as user from './driver';
import { containerFrom } from './sets';

const HIDDEN = { includeHiddenElements: true };

const [chie, dan, stranger] = ['Chie', 'Dan', ''].map((name) => someone(name));

const PICTURE = Buffer.from(jpeg(40, 30));

/** A container for Ana in which each file ends in its own name. With a `set`, its files are one. */
function sentBy(sender, names, set) {
    const files = names.map((name, index) => ({
        name,
        bytes: name.endsWith('.jpg') ? Buffer.concat([PICTURE, Buffer.from(name)]) : name,
        ...(set && { part: { set, number: 1, index, count: names.length } }),
    }));
    return containerFrom(sender, files);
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
const shared = () =>
    phone.shared.map(({ files }) => contents(files).map(([, text]) => text.slice(-5)));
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
        ...['From Dan', 'd.mp4', 'd.pdf'],
        ...['Unknown sender', 's1.pdf', 's2.pdf'],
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

    await user.sees(`4 of 6 selected · ${20 + 2 * PICTURE.length} B`);
    const states = screen.getAllByRole('checkbox', { checked: true });
    expect(states.map(({ props }) => props.accessibilityLabel)).toEqual([
        `1.jpg, ${PICTURE.length + 5} B`,
        `3.jpg, ${PICTURE.length + 5} B`,
        '4.mp4, 5 B',
        '6.pdf, 5 B',
    ]);
    const drawn = screen.getAllByTestId('opened').map((one) => showsCheck(within(one)));
    expect(drawn).toEqual([true, false, true, true, false, true]);
    await user.tap('Share \\(4\\)');
    await user.tap('Share unencrypted');
    await user.until(() => expect(shared()).toEqual([['1.jpg', '3.jpg', '4.mp4', '6.pdf']]));
});

test('the viewer keeps to one sender, and closes once its Share has sent the picture in view', async () => {
    await open(sentBy(stranger, ['0.jpg']), sentBy(chie, ['1.jpg', '2.jpg', '2.mp4', '3.jpg']));
    await user.tick('3.jpg');
    await user.tap('Show 1.jpg');
    await user.sees('1 of 3');
    expect(screen.getByRole('button', { name: 'Previous picture' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();

    await user.tap('Next picture');
    await user.tap('Share 2.jpg');
    await user.tap('Share unencrypted');
    await user.until(() => expect(shared()).toEqual([['2.jpg']]));
    await user.sees('Shared');
    expect(screen.queryByTestId('viewer')).not.toBeOnTheScreen();
    await user.sees(/^1 of 4 selected/);
});

test('closing the viewer brings the line of the picture that was in view', async () => {
    const scrolling = jest.spyOn(FlatList.prototype, 'scrollToIndex').mockImplementation();
    await open(
        sentBy(
            chie,
            [...'abcdefghi'].map((stem) => `${stem}.jpg`),
        ),
    );
    const [, firstLine] = screen.getByTestId('outcome').props.data;
    await user.tap(`Show ${firstLine.cells.at(-1).name}`);
    await user.tap('Next picture');
    await user.tap('Close');
    const secondLine = expect.objectContaining({ index: 2 });
    await user.until(() => expect(scrolling).toHaveBeenLastCalledWith(secondLine));
});

test('saved photos read as saved, the rest need a tick, and none comes back ticked', async () => {
    await open(sentBy(chie, ['1.jpg', '2.jpg', '3.jpg']));
    await user.sees('To share items, tick them first.');
    await user.tick('1.jpg');
    await user.tick('2.jpg');
    expect(screen.queryByText(/tick them first/)).not.toBeOnTheScreen();
    await user.tap('Save to Photos \\(2\\)');
    await user.sees('0 of 1 selected');
    await user.sees('To save or share items, tick them first.');
    expect(screen.getByLabelText('Save to Files (0)')).toBeDisabled();
    expect(screen.getAllByText('In Photos')).toHaveLength(2);
    expect(screen.UNSAFE_queryAllByProps({ name: 'file-lock-outline' })).toEqual([]);

    await user.tap('Decrypt again');
    await user.sees('0 of 3 selected');
});

test('a picture that was given to a sheet does not go with the next Share', async () => {
    await open(sentBy(chie, ['1.jpg', '2.jpg']));
    for (const name of ['1.jpg', '2.jpg']) {
        await user.tick(name);
        await user.tap('Share \\(1\\)');
        phone.answer('share', 'Telegram');
        await user.tap('Share unencrypted');
        await user.waits();
        await user.tap('Decrypt again');
        await user.sees('0 of 2 selected');
    }
    expect(shared()).toEqual([['1.jpg'], ['2.jpg']]);
});

test('a video’s tile has a film icon, and none that promises to play it', async () => {
    await open(sentBy(chie, ['1.mp4', '2.mp4']));
    const [tile] = screen.getAllByTestId('opened');
    const icons = tile.findAll(({ props }) => props.name && props.color);
    expect([...new Set(icons.map(({ props }) => props.name))]).toEqual(['filmstrip']);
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
    const goBack = user.backButton();
    await open(sentBy(chie, ['1.jpg', '2.jpg']));
    await user.tap('Show 2.jpg');
    await user.sees('2 of 2');
    await goBack();
    expect(screen.queryByTestId('viewer')).toBeNull();
    await user.sees('0 of 2 selected');
    await goBack();
    await user.find('button', 'Settings');
});
