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
    pickDocuments,
    readAll,
    settle,
    textOf,
} from './helpers';

const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0);

const page = (filter) =>
    photos.page({ albumId: null, type: 'all', offset: 0, limit: 50, ...filter });

const names = async (filter) => (await page(filter)).map(({ name }) => name);

const newestItems = async () => photos.toItems((await page())[0]);

async function libraryItem(description) {
    phone.addAsset(description);
    return (await newestItems())[0];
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
        const { id, time } = video;
        expect(await page({ type: 'video' })).toEqual([
            { id, name: '2.mp4', type: 'video', seconds: 61.5, pixels: 0, thumbnail: id, time },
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

    test('an item leads back to its asset, and a picked file to none', async () => {
        const { id } = phone.addAsset({ name: 'a.jpg', bytes: 'stored' });
        const [item] = await newestItems();
        const [picked] = await pickDocuments({ name: 'a.jpg', bytes: 'stored' });
        expect([item.key, photos.assetIdOf(item), photos.assetIdOf(picked)]).toEqual([
            id,
            id,
            null,
        ]);
    });

    test('an asset that has gone is an item with a problem', async () => {
        const asset = phone.addAsset({ name: 'a.jpg' });
        const [listed] = await page();
        asset.id = 'gone';
        expect(await photos.toItems(listed)).toMatchObject([
            { key: listed.id, problem: 'source_unreadable' },
        ]);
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
            expect([await photos.details((await page())[0]), item.problem]).toEqual([
                { inCloud: true, live: false },
                'in_cloud',
            ]);
            expect(phone.requests).toEqual([]);
        });

        test('nor is one that left the device after it was chosen', async () => {
            const asset = phone.addAsset({ name: 'a.jpg', bytes: 'x' });
            const [item] = await newestItems();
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

onIos(() =>
    describe('a Live Photo', () => {
        const MOTION = '\0\0\0\x14ftypqt  motion and sound';
        const LEFT_BEHIND = 'tmp/0F8FAD5B-D9CB-469F-A165-70867728950E.MOV';
        const paths = () => phone.appFiles().map(({ path }) => path);
        const extractions = () => phone.calls.filter((call) => call === 'extractMotion').length;
        let asset, still, motion;

        beforeEach(async () => {
            phone.setPermission('photos', 'full');
            asset = phone.addAsset({ name: 'IMG_1.HEIC', bytes: 'still', live: MOTION });
            [still, motion] = await newestItems();
        });

        test('is its still and its video, which is extracted only when it is opened', async () => {
            expect(await photos.details((await page())[0])).toEqual({ live: true, inCloud: false });
            expect([still.name, still.motion]).toEqual(['IMG_1.HEIC', undefined]);
            expect(motion).toMatchObject({
                name: 'IMG_1.MOV',
                mime: 'video/quicktime',
                motion: true,
            });
            expect(motion.key).not.toBe(still.key);
            expect([still, motion].map(photos.assetIdOf)).toEqual([asset.id, asset.id]);
            expect([await readAll(still), extractions()]).toEqual(['still', 0]);

            const source = await files.open(motion);
            expect([source.name, textOf(await source.read(0, 99))]).toEqual(['IMG_1.MOV', MOTION]);
            expect(paths()).toEqual([expect.stringContaining('/staging/')]);
            await source.close();
            expect(paths()).toEqual([]);
        });

        test('is never fetched from iCloud', async () => {
            asset.inCloud = true;
            await expect(files.open(motion)).rejects.toMatchObject(coded('in_cloud'));
            expect(await newestItems()).toMatchObject([{ problem: 'in_cloud' }]);
            expect([phone.requests, extractions()]).toEqual([[], 0]);
        });

        test.each([
            ['has lost its video', () => (asset.live = null), 'source_unreadable'],
            ['cannot be moved', () => phone.fail('move'), 'source_unreadable'],
            ['does not fit', () => phone.setCapacity(10), 'disk_full'],
        ])('that %s fails, and leaves nothing', async (_, spoil, code) => {
            spoil();
            await expect(files.open(motion)).rejects.toMatchObject(coded(code));
            expect(paths()).toEqual([]);
        });

        test('leaves nothing when a lock comes during the extraction', async () => {
            const finish = phone.hold('extractMotion');
            const work = new AbortController();
            const opening = files.open(motion, work.signal);
            await settle();
            work.abort();
            await expect(opening).rejects.toMatchObject(coded('cancelled'));
            await files.clear('staging');
            finish();
            await settle();
            expect([extractions(), paths()]).toEqual([1, []]);
        });

        test('that an ended app left in tmp goes with the staging copies', async () => {
            [LEFT_BEHIND, 'tmp/other.MOV'].forEach((path) => phone.placeAppFile(path, MOTION));
            await files.clear('staging');
            expect(paths()).toEqual(['tmp/other.MOV']);
        });
    }),
);

describe('saving', () => {
    test.each([
        ['a.jpg', 'image/jpeg', 'a.jpg'],
        ['IMG 1.HEIC', 'image/heic', 'IMG 1.heic'],
        ["it's 😀!.png", 'image/png', 'it_s 😀_.png'],
        ['clip', 'video/quicktime', 'clip.mov'],
        ['é'.repeat(127), 'image/png', expect.stringMatching(/^é{50,}…é+\.png$/)],
        [`${'a'.repeat(251)}.JPG`, 'image/jpeg', expect.stringMatching(/^a{100,}…a+\.jpg$/)],
        [`${'😀'.repeat(62)}abc.mp4`, 'video/mp4', expect.stringMatching(/^😀{25,}…😀+abc\.mp4$/u)],
    ])('%s arrives byte for byte, with no copy left', async (name, mime, savedAs) => {
        const item = await makeItem(name, 'bytes', mime);
        const before = phone.appFiles();
        await photos.save(item);
        expect(contents(phone.savedPhotos())).toEqual([[savedAs, 'bytes']]);
        expect(phone.appFiles()).toEqual(before);
        expect(phone.prompts).toEqual(isIos ? [{ kind: 'photosAdd' }] : []);
    });

    test('a name of 255 bytes can be saved twice', async () => {
        const item = await makeItem(`${'a'.repeat(251)}.jpg`, 'bytes', 'image/jpeg');
        await photos.save(item);
        await photos.save(item);
        expect(contents(phone.savedPhotos()).map(([, text]) => text)).toEqual(['bytes', 'bytes']);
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
        await expect(photos.save(item)).rejects.toMatchObject(coded('photos_refused'));
        phone.setCapacity(6);
        await expect(photos.save(item)).rejects.toMatchObject(coded('disk_full'));
        expect(await readAll(item)).toBe('bytes');
    });
});
