import files from '../../device/files';
import photos from '../../device/photos';
import phone from './fakes';
import {
    coded,
    contents,
    isIos,
    makeItem,
    MIB,
    onAndroid,
    onIos,
    readAll,
    settle,
} from './helpers';

const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0);

const page = (filter) =>
    photos.page({ albumId: null, type: 'all', offset: 0, limit: 50, ...filter });

const names = async (filter) => (await page(filter)).map(({ name }) => name);

async function libraryItem(description) {
    phone.addAsset(description);
    return photos.toItem((await page())[0]);
}

onAndroid(() =>
    test("Android 10 reads an SD card's photo, which the library lists on the wrong volume", async () => {
        phone.setAndroidApi(29);
        phone.setPermission('photos', 'full');
        expect(await readAll(await libraryItem({ name: 'a.jpg', bytes: 'on the card' }))).toBe(
            'on the card',
        );
    }),
);

describe('access', () => {
    test.each(['full', 'limited', 'denied'])('an answer of %s is kept', async (level) => {
        expect(await photos.access()).toBe('undetermined');
        phone.answer('permission', level);
        expect([await photos.requestAccess(), await photos.access()]).toEqual([level, level]);
    });

    test('without it, the library is refused rather than empty', async () => {
        phone.setPermission('photos', 'denied');
        await expect(page()).rejects.toMatchObject(coded('photos_denied'));
        await expect(photos.albums()).rejects.toMatchObject(coded('photos_denied'));
        await photos.openSettings();
        expect(phone.prompts).toEqual([{ kind: 'settings' }]);
    });

    test('listening asks for nothing, and hears changes from the grant to the end', async () => {
        const listener = jest.fn();
        const stop = photos.onChange(listener);
        await settle();
        expect(phone.prompts).toEqual([]);
        await photos.requestAccess();
        phone.addAsset({ name: 'a.jpg' });
        stop();
        phone.addAsset({ name: 'b.jpg' });
        expect(listener).toHaveBeenCalledTimes(1);
    });

    test('selecting more is announced and widens a limited library', async () => {
        phone.setPermission('photos', 'limited');
        const hidden = phone.addAsset({ name: 'a.jpg', album: 'Trip', selected: false });
        const listener = jest.fn();
        const stop = photos.onChange(listener);
        expect([await names(), await photos.albums()]).toEqual([[], []]);
        phone.answer('selection', [hidden]);
        await photos.selectMore();
        await settle();
        stop();
        expect(listener).toHaveBeenCalledTimes(1);
        expect(await names()).toEqual(['a.jpg']);
    });
});

describe('with full access', () => {
    beforeEach(() => phone.setPermission('photos', 'full'));

    test('pages run newest first, by album and by type', async () => {
        phone.addAsset({ name: '1.jpg', album: 'Trip' });
        const video = phone.addAsset({ name: '2.mp4', album: 'Trip', seconds: 61.5 });
        phone.addAsset({ name: '3.png', saved: true });
        const [trip] = await photos.albums();
        expect(trip.title).toBe('Trip');
        expect(await names({ limit: 2 })).toEqual(['3.png', '2.mp4']);
        expect(await names({ limit: 2, offset: 2 })).toEqual(['1.jpg']);
        expect(await names({ albumId: trip.id, type: 'photo' })).toEqual(['1.jpg']);
        const { id } = video;
        expect(await page({ type: 'video' })).toEqual([
            { id, name: '2.mp4', type: 'video', seconds: 61.5, thumbnail: id, mayBeInCloud: isIos },
        ]);
    });

    test('a failed query is coded', async () => {
        phone.fail('query');
        await expect(page()).rejects.toMatchObject(coded('photos_failed'));
    });

    test('an asset gives its stored bytes, and is never deleted', async () => {
        const item = await libraryItem({ name: 'a [1].JPG', bytes: 'stored' });
        expect(item).toMatchObject({ mime: 'image/jpeg', size: 6, owned: false, needsCopy: isIos });
        await files.remove(item);
        expect(await readAll(item)).toBe('stored');
        expect(phone.appFiles()).toEqual([]);
    });

    test('an asset that has gone is an item with a problem', async () => {
        const asset = phone.addAsset({ name: 'a.jpg' });
        const [listed] = await page();
        asset.id = 'gone';
        expect(await photos.toItem(listed)).toMatchObject({ problem: 'source_unreadable' });
    });

    onAndroid(() => {
        test('an asset whose path is closed is read through the provider', async () => {
            const item = await libraryItem({ name: 'a.jpg', bytes: 'stored', pathClosed: true });
            expect(item).toMatchObject({ size: 6, needsCopy: true });
            expect(await readAll(item)).toBe('stored');
        });
    });

    onIos(() => {
        test('a cloud-only asset is marked and never downloaded', async () => {
            const item = await libraryItem({ name: 'a.jpg', inCloud: true });
            expect([await photos.isInCloud((await page())[0]), item.problem]).toEqual([
                true,
                'in_cloud',
            ]);
            expect(phone.requests).toEqual([]);
        });

        test('nor is one that left the device after it was chosen', async () => {
            const asset = phone.addAsset({ name: 'a.jpg', bytes: 'x' });
            const item = await photos.toItem((await page())[0]);
            asset.inCloud = true;
            await expect(files.open(item)).rejects.toMatchObject(coded('in_cloud'));
            expect(phone.requests).toEqual([]);
        });

        test('a trimmed video is read trimmed', async () => {
            const item = await libraryItem({ name: 'a.MOV', bytes: 'cut kept', edited: 'kept' });
            expect([item.size, await readAll(item)]).toEqual([null, 'kept']);
        });

        test.each([
            ['a.HEIC', JPEG, 'a.jpg', 'image/jpeg'],
            ['a.mp4', '\0\0\0\x14ftypqt  ', 'a.mov', 'video/quicktime'],
            ['a.JPEG', JPEG, 'a.JPEG', 'image/jpeg'],
            ['a.heif', '\0\0\0\x18ftypheic', 'a.heif', 'image/heif'],
        ])('an edited %s is named for its bytes', async (stored, edited, name, mime) => {
            const source = await files.open(await libraryItem({ name: stored, edited }));
            await source.close();
            expect(source).toMatchObject({ name, mime, size: edited.length });
        });

        test('withdrawn access fails instead of hanging', async () => {
            const item = await libraryItem({ name: 'a.jpg', bytes: 'x' });
            phone.setPermission('photos', 'denied');
            await expect(files.open(item)).rejects.toMatchObject(coded('source_unreadable'));
        });

        test('a video that does not fit is a full disk', async () => {
            const item = await libraryItem({ name: 'a.mov', bytes: new Uint8Array(9 * MIB) });
            phone.setCapacity(8 * MIB);
            await expect(files.open(item)).rejects.toMatchObject(coded('disk_full'));
        });
    });
});

describe('saving', () => {
    test.each([
        ['a.jpg', 'image/jpeg', 'a.jpg'],
        ['IMG 1.HEIC', 'image/heic', 'IMG 1.heic'],
        ["it's 😀!.png", 'image/png', 'it_s 😀_.png'],
        ['clip', 'video/quicktime', 'clip.mov'],
        ['é'.repeat(127), 'image/png', `${'é'.repeat(60)}.png`],
    ])('%s arrives byte for byte, with no copy left', async (name, mime, savedAs) => {
        const item = await makeItem(name, 'bytes', mime);
        const before = phone.appFiles();
        await photos.save(item);
        expect(contents(phone.savedPhotos())).toEqual([[savedAs, 'bytes']]);
        expect(phone.appFiles()).toEqual(before);
        expect(phone.prompts).toEqual(isIos ? [{ kind: 'photosAdd' }] : []);
    });

    test('a refusal is coded', async () => {
        phone.setAndroidApi(29);
        phone.answer('permission', 'denied');
        const item = await makeItem('a.jpg', 'bytes', 'image/jpeg');
        await expect(photos.save(item)).rejects.toMatchObject(coded('photos_denied'));
    });

    test('a failure keeps the file for another try', async () => {
        const item = await makeItem('a.JPG', 'bytes', 'image/jpeg');
        phone.fail('savePhoto');
        await expect(photos.save(item)).rejects.toMatchObject(coded('save_failed'));
        phone.setCapacity(6);
        await expect(photos.save(item)).rejects.toMatchObject(coded('disk_full'));
        expect(await readAll(item)).toBe('bytes');
    });
});
