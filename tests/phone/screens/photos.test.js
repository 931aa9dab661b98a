import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import phone from '../fakes';
import { placeFile, toBytes } from '../fakes/disk';
import { contents, isIos, onAndroid, onIos } from '../helpers';
import * as user from './driver';

const { MARKER } = user;
const DAY_MS = 86_400_000;

const labelOf = ({ props }) => props.accessibilityLabel ?? props['aria-label'];
const boxes = (state) => screen.queryAllByRole('checkbox', state).map(labelOf);
const tiles = (state) => boxes(state).filter((label) => !label.endsWith('Select all'));
const ticked = (...labels) => user.until(() => expect(boxes({ checked: true })).toEqual(labels));
const callsOf = (name) => phone.calls.filter((call) => call === name).length;
const noon = (daysAgo) => new Date().setHours(12, 0, 0, 0) - daysAgo * DAY_MS;
const shows = (...labels) => user.until(() => expect(tiles()).toEqual(labels));

async function openGrid(config) {
    await user.startAsAna(config);
    await user.tap('Photos/Videos');
}

async function decryptPicture() {
    await user.startAsAna();
    await user.pick('Files', { name: 'a.png', bytes: MARKER });
    await user.encryptFor('Ana');
    await user.tap('Share');
    await user.tap('Done');
    await user.decrypt(phone.shared[0].files[0]);
}

test('acceptance check 3: photo round trip, from the library to Save to Photos', async () => {
    const bytes = Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), Buffer.alloc(100_000, MARKER)]);
    phone.addAsset({ name: 'IMG #1.JPG', bytes });
    await openGrid({ autoLockSeconds: 0 });
    await user.tick('IMG #1.JPG');
    await user.tap('Continue with 1 item');
    await user.encryptFor('Богдан', 'Ana');
    await user.tap('Share');
    await user.tap('Done');
    expect(phone.appHolds(MARKER)).toBe(false);

    const [container] = phone.shared[0].files;
    await user.decrypt(container);
    await user.tap('Save to Photos');
    await user.sees('In Photos');
    const saved = phone.savedPhotos().map((photo) => [photo.name, bytes.equals(photo.bytes)]);
    expect(saved).toEqual([['IMG #1.jpg', true]]);
    await user.until(() => expect(phone.appHolds(MARKER)).toBe(false));
});

test('the grid is newest first, with durations, a filter and albums', async () => {
    phone.addAsset({ name: 'old.jpg', bytes: 'a', album: 'Trip' });
    phone.addAsset({ name: 'clip.mp4', bytes: 'b', seconds: 3723 });
    phone.addAsset({ name: 'new.jpg', bytes: 'c' });
    await openGrid();
    await shows('new.jpg', 'clip.mp4, 1:02:03', 'old.jpg');
    await user.tick('new.jpg');
    await user.tab('Videos');
    await shows('clip.mp4, 1:02:03');
    await user.tab('All');
    await user.choose('Album', 'Trip');
    await shows('old.jpg');
    await user.tick('old.jpg');
    expect(await user.find('checkbox', 'old.jpg')).toHaveTextContent(/2/);
    await user.tap('Continue with 2 items');
    await user.sees('2 items · 2 B');
});

test("a day's tiles go on over several lines, and its Select all ticks no other day", async () => {
    const names = Array.from({ length: 8 }, (_, index) => `${index}.jpg`);
    names.forEach((name, index) => phone.addAsset({ name, bytes: 'a', time: noon(1) - index }));
    phone.addAsset({ name: 'today.jpg', bytes: 'b', time: noon(0) });
    await openGrid();
    await user.tick('Yesterday');
    await ticked('Yesterday, Select all', ...names);
});

test('of 20,000 items one page is read at a time, and a screenful drawn', async () => {
    for (let index = 0; index < 20_000; index += 1)
        phone.addAsset({ name: `${index}.jpg`, time: noon(400 - Math.floor(index / 50)) + index });
    await openGrid();
    await user.find('checkbox', '19999.jpg');
    expect([callsOf('query'), tiles().length < 100]).toEqual([1, true]);
    await user.happens(() => fireEvent(screen.getByTestId('asset-list'), 'endReached'));
    const rows = screen.getByTestId('asset-list').props.data;
    expect([callsOf('query'), new Set(rows.map(({ day }) => day)).size]).toEqual([2, 4]);
});

test('a day of several pages is ticked whole, at a fixed number of calls an asset', async () => {
    phone.addAsset({ name: 'before.jpg', bytes: 'a', time: noon(1) });
    for (let index = 0; index < 600; index += 1)
        phone.addAsset({ name: `${index}.jpg`, bytes: 'a', time: noon(0) + index });
    await openGrid();
    await user.tick('Today');
    await user.tap('Continue with 600 items');
    await user.sees(/^600 items/);
    expect([callsOf('query'), callsOf('assetUri')]).toEqual([4, 600]);
    // The rest are for the tiles that were in view.
    expect(callsOf('isInCloud') + callsOf('subtypes')).toBeLessThan(isIos ? 2 * 700 : 1);
});

test('a day that cannot be read says so, and ticks nothing', async () => {
    for (let index = 0; index < 130; index += 1)
        phone.addAsset({ name: `${index}.jpg`, time: noon(0) + index });
    phone.fail('query', { skip: 1 });
    await openGrid();
    await user.find('button', 'Retry');
    phone.fail('query');
    await user.tick('Today');
    await user.sees('Not loaded. Try again.');
    await ticked();
    await user.tick('Today');
    await user.find('button', 'Continue with 130 items');
});

test('ticks outlive a lock, Back asks before dropping them, and Add photos shows them', async () => {
    phone.addAsset({ name: 'a.jpg', bytes: 'a', time: noon(1) });
    phone.addAsset({ name: 'b.jpg', bytes: 'bb', time: noon(0) });
    await openGrid({ autoLockSeconds: 0 });
    await user.tick('a.jpg');
    await user.leaveAndReturn();
    await user.unlock();
    await ticked('Yesterday, Select all', 'a.jpg');
    await user.tap('Back');
    await user.tap('Cancel');
    await user.tap('Continue with 1 item');

    await user.tap('Add photos');
    await user.tick('b.jpg');
    await user.tap('Back');
    await user.tap('Discard');
    await user.tap('Add photos');
    await ticked('Yesterday, Select all', 'a.jpg');
    await user.tick('a.jpg');
    await user.tick('Today');
    await user.leaveAndReturn();
    await user.unlock();
    await user.tap('Continue with 1 item');
    await user.sees(/^1 item · 2 B/);
});

test('a file that arrives takes the screen, and the ticks wait in Add photos', async () => {
    phone.addAsset({ name: 'a.jpg', bytes: 'a' });
    await openGrid();
    await user.tick('a.jpg');
    const documents = [phone.addDocument({ name: 'b.txt', bytes: 'bb' })];
    await user.happens(() => phone.share({ documents }));
    await user.tap('Add photos');
    await user.tap('Continue with 1 item');
    await user.sees(/^2 items · 3 B/);
});

onAndroid(() =>
    test('a photo that was edited meanwhile is named, and can be picked again', async () => {
        const edited = phone.addAsset({ name: 'a.jpg', bytes: 'a' });
        phone.addAsset({ name: 'b.jpg', bytes: 'b' });
        await openGrid();
        await user.tick('Jun 1, 2020');
        await user.tap('Continue with 2 items');
        await user.find('button', 'Add photos');
        placeFile(edited.path, toBytes('edited'));
        await user.encryptFor('Ana');
        await user.sees('The file was edited or replaced after it was picked.');
        await user.tap('Add photos');
        await ticked('b.jpg');
        await user.tick('a.jpg');
        await user.tap('Continue with 2 items');
        await user.sees(/^2 items · 7/);
        await user.tap('Encrypt');
        await user.sees('For Ana');
        expect(screen.queryByText(/were not encrypted/)).not.toBeOnTheScreen();
    }),
);

test('a long press, or its action for a screen reader, shows the picture large', async () => {
    const { id } = phone.addAsset({ name: 'a.jpg', bytes: 'a' });
    await openGrid();
    for (const event of ['longPress', 'accessibilityAction']) {
        const tile = await user.find('checkbox', 'a.jpg');
        await user.happens(() => fireEvent(tile, event));
        await user.until(() => expect(screen.getByTestId('picture').props.source.uri).toBe(id));
        await user.tap('Close');
    }
    await ticked();
});

onIos(() =>
    test('a Live Photo is marked, and sent with its video; unticking takes both out', async () => {
        phone.addAsset({ name: 'IMG_1.HEIC', bytes: 'one', live: MARKER });
        phone.addAsset({ name: 'IMG_2.HEIC', bytes: 'two', live: 'not this' });
        await openGrid();
        await shows('IMG_2.HEIC, Live Photo', 'IMG_1.HEIC, Live Photo');
        await user.tick('Jun 1, 2020');
        await user.tap('Continue with 2 items');
        await user.sees(/^4 items/);
        await user.tap('Add photos');
        await user.tick('IMG_2.HEIC');
        await user.tap('Continue with 1 item');
        await user.sees(/^2 items/);
        expect(callsOf('extractMotion')).toBe(0);
        await user.encryptFor('Ana');
        await user.tap('Share');
        await user.tap('Done');
        expect(phone.appHolds(MARKER)).toBe(false);

        await user.decrypt(...phone.shared[0].files);
        await user.tap('Save to Photos \\(2\\)');
        await user.until(() =>
            expect(contents(phone.savedPhotos())).toEqual([
                ['IMG_1.heic', 'one'],
                ['IMG_1.mov', MARKER],
            ]),
        );
    }),
);

onIos(() =>
    test("a Live Photo's video that was left in tmp goes on launch and on lock", async () => {
        const leave = () => phone.placeAppFile(`tmp/${randomUUID().toUpperCase()}.MOV`, MARKER);
        leave();
        await user.startAsAna();
        expect(phone.appHolds(MARKER)).toBe(false);
        leave();
        await user.tap('Lock');
        await user.until(() => expect(phone.appHolds(MARKER)).toBe(false));
    }),
);

test('limited access offers "Select more"', async () => {
    phone.addAsset({ name: 'given.jpg', bytes: 'a', selected: true });
    phone.answer('selection', [
        phone.addAsset({ name: 'withheld.jpg', bytes: 'b', selected: false }),
    ]);
    phone.answer('permission', 'limited');
    await openGrid({ autoLockSeconds: 0 });
    await shows('given.jpg');
    await user.tap('Select more');
    await shows('withheld.jpg', 'given.jpg');
});

test('denied access is explained, Files stays usable, and a later grant is noticed', async () => {
    phone.answer('permission', 'denied');
    await openGrid();
    await user.tap('Open system settings');
    expect([user.promptsOf('photos').length, user.promptsOf('settings').length]).toEqual([1, 1]);
    await user.pick('Use Files instead', { name: 'a.txt', bytes: 'a' });
    await user.tap('Add photos');
    await user.sees(/not allowed to see your photos/);
    await user.happens(() => phone.setAppState('background'));
    phone.setPermission('photos', 'full');
    await user.happens(() => phone.setAppState('active'));
    await user.sees('No photos or videos here.');
});

test('a refused save to Photos keeps the file', async () => {
    await decryptPicture();
    phone.fail('savePhoto');
    await user.tap('Save to Photos');
    await user.sees(/Use Save to Files/);
    await user.tap('Save to Photos');
    await user.until(() => expect(contents(phone.savedPhotos())).toEqual([['a.png', MARKER]]));
    expect(user.promptsOf('photosAdd').length).toBe(isIos ? 1 : 0);
});

onIos(() =>
    test('a save to Photos that is denied leads to the system settings', async () => {
        await decryptPicture();
        phone.answer('permission', 'denied');
        await user.tap('Save to Photos');
        await user.tap('Open system settings');
        expect([user.promptsOf('settings').length, phone.appHolds(MARKER)]).toEqual([1, true]);
    }),
);

onIos(() =>
    test('a cloud-only item is marked, and skipped with the reason', async () => {
        phone.addAsset({ name: 'far.jpg', bytes: 'a', inCloud: true });
        phone.addAsset({ name: 'near.mov', bytes: 'b', seconds: 7 });
        await openGrid();
        await shows('near.mov, 0:07', 'far.jpg, Only in the cloud');
        await user.tick('far.jpg');
        await user.tick('near.mov');
        await user.tap('Continue with 2 items');
        await user.sees(/Stored only in the cloud/);
        await user.sees('far.jpg');
        await user.encryptFor('Богдан');
        await user.sees(/^Items that were not encrypted: 1\./);
    }),
);
