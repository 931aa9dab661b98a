import { fireEvent, screen } from '@testing-library/react-native';
import phone from '../fakes';
import { contents, isIos, onIos } from '../helpers';
import * as user from './driver';

const { MARKER } = user;
const tiles = () => screen.queryAllByRole('checkbox').map(({ props }) => props.accessibilityLabel);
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
    expect(container.name).toBe('IMG #1.JPG.dfx');
    await user.decrypt(container);
    await user.tap('Save to Photos');
    await user.sees(/Saved/);
    expect(phone.savedPhotos().map((photo) => bytes.equals(photo.bytes))).toEqual([true]);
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

test('of 20,000 items one page is read at a time, and a screenful drawn', async () => {
    for (let index = 0; index < 20_000; index += 1)
        phone.addAsset({ name: `${index}.jpg`, bytes: 'a' });
    await openGrid();
    await user.find('checkbox', '19999.jpg');
    const pagesRead = () => phone.calls.filter((call) => call === 'query').length;
    expect([pagesRead(), tiles().length < 100]).toEqual([1, true]);
    await user.happens(() => fireEvent(screen.getByTestId('asset-list'), 'endReached'));
    expect([pagesRead(), screen.getByTestId('asset-list').props.data.length]).toEqual([2, 240]);
});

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
    await user.sees(/Saving failed/);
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
        await user.sees(/far\.jpg\s+Stored only in the cloud/);
        await user.encryptFor('Богдан');
        await user.sees('1 of 2 done');
    }),
);
