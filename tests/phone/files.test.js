import files from '../../device/files';
import picker from '../../device/files/picker';
import photos from '../../device/photos';
import phone from './fakes';
import {
    AWKWARD_NAMES,
    coded,
    isIos,
    longestName,
    makeItem,
    MIB,
    onAndroid,
    onIos,
    pickDocuments,
    readAll,
    settle,
    textOf,
} from './helpers';

const CACHE = isIos ? 'Library/Caches' : 'cache';

const paths = () => phone.appFiles().map(({ path }) => path);

afterEach(() => expect(phone.openHandles).toBe(0));

describe('writing', () => {
    test.each(AWKWARD_NAMES)('keeps the name %s on disk, and removes it again', async (name) => {
        const item = await makeItem(name, 'content');
        expect(item).toMatchObject({ name, size: 7, owned: true, needsCopy: false });
        expect(paths().map((path) => path.split('/').pop())).toEqual([name]);
        expect(await readAll(item)).toBe('content');
        await files.remove(item);
        await files.remove(item);
        expect(paths()).toEqual([]);
    });

    test('a name of 255 bytes survives finishing and renaming', async () => {
        const item = await makeItem(longestName('a'), 'content', 'image/png');
        const renamed = await files.rename(item, longestName('b'));
        expect(renamed).toMatchObject({ name: longestName('b'), mime: 'image/png', size: 7 });
        expect(paths().map((path) => path.split('/').pop())).toEqual([longestName('b')]);
        expect(await readAll(await files.rename(renamed, renamed.name))).toBe('content');
        await expect(files.rename(renamed, '../b')).rejects.toMatchObject(coded('write_failed'));
    });

    test('a small item costs few paths, which are slow to parse on a phone', async () => {
        await makeItem('first', '');
        phone.pathsParsed = 0;
        const item = await files.rename(await makeItem('a', 'x'), 'b');
        await readAll(item);
        await files.remove(item);
        expect(phone.pathsParsed).toBeLessThanOrEqual(8);
    });

    test('equal names do not clash', async () => {
        const items = [await makeItem('a', 'first'), await makeItem('a', 'second')];
        expect(await Promise.all(items.map(readAll))).toEqual(['first', 'second']);
    });

    test.each(['..', '../../escape', '', 'x'.repeat(256)])('refuses the name %p', async (name) => {
        const sink = await files.create('plain');
        await sink.append(Uint8Array.of(1));
        await expect(sink.finish(name, null)).rejects.toMatchObject(coded('write_failed'));
        await sink.discard();
        expect(paths()).toEqual([]);
    });

    test('a full disk says so, whatever words the system has for it', async () => {
        phone.setCapacity(10);
        const sink = await files.create('sealed');
        await expect(sink.append(new Uint8Array(11))).rejects.toMatchObject(coded('disk_full'));
        await expect(files.create('sealed')).rejects.toMatchObject(coded('disk_full'));
        await sink.discard();
        expect(await files.freeSpace()).toBe(10);
    });

    test.each(['create', 'open', 'write', 'move'])('a failed %s keeps its cause', async (call) => {
        const error = new Error('I/O');
        phone.fail(call, { error });
        let sink;
        const write = async () => {
            sink = await files.create('plain');
            await sink.append(Uint8Array.of(1));
            await sink.finish('a', null);
        };
        await expect(write()).rejects.toMatchObject({ code: 'write_failed', cause: error });
        await sink?.discard();
        expect(paths()).toEqual([]);
    });
});

describe('reading', () => {
    test('reads at any offset, and nothing past the end', async () => {
        const source = await files.open(await makeItem('a', '0123456789'));
        const pieces = [await source.read(8, 5), await source.read(2, 3), await source.read(10, 1)];
        await source.close();
        expect(pieces.map(textOf)).toEqual(['89', '234', '']);
    });

    test('a missing file, a failed read and an unusable item give their codes', async () => {
        const item = await makeItem('a', 'content');
        const source = await files.open(item);
        phone.fail('read');
        await expect(source.read(0, 1)).rejects.toMatchObject(coded('source_unreadable'));
        await source.close();
        await files.remove(item);
        await expect(files.open(item)).rejects.toMatchObject(coded('source_unreadable'));
        await expect(files.open({ problem: 'in_cloud' })).rejects.toMatchObject(coded('in_cloud'));
    });

    onAndroid(() =>
        test.each(['after!', 'longer now'])('an original edited to %p says so', async (bytes) => {
            const asset = phone.addAsset({ name: 'a.jpg', bytes: 'before' });
            phone.setPermission('photos', 'full');
            const [listed] = await photos.page({ type: 'all', offset: 0, limit: 1 });
            const [item] = await photos.toItems(listed);
            expect(await readAll(item)).toBe('before');
            phone.edit(asset, bytes);
            await expect(files.open(item)).rejects.toMatchObject(coded('source_changed'));
        }),
    );

    test('free space is null when the system will not say', async () => {
        phone.fail('freeSpace');
        expect(await files.freeSpace()).toBeNull();
    });
});

describe('picking', () => {
    test('gives every file with its name and bytes, empty ones too', async () => {
        const picked = [...AWKWARD_NAMES, 'no_extension'].map((name, bytes) => ({
            name,
            bytes: 'x'.repeat(bytes),
        }));
        const items = await pickDocuments(...picked);
        for (const [index, { name, bytes }] of picked.entries()) {
            const expected = { name, size: bytes.length, owned: isIos, needsCopy: !isIos };
            expect(items[index]).toMatchObject(expected);
            expect(await readAll(items[index])).toBe(bytes);
        }
        await Promise.all(items.map(files.remove));
        expect(paths()).toEqual([]);
    });

    test('a cancel is an empty list, and a failure is coded', async () => {
        expect(await picker.pick({ multiple: false })).toEqual([]);
        phone.fail('pick');
        await expect(pickDocuments({ name: 'a' })).rejects.toMatchObject(coded('pick_failed'));
        expect(paths()).toEqual([]);
    });

    test('one unreadable file spoils only itself', async () => {
        const [bad, good] = await pickDocuments(
            { name: 'bad', bytes: 'x', unreadable: true },
            { name: 'good.jpg', bytes: 'y' },
        );
        await expect(files.open(bad)).rejects.toMatchObject(coded('source_unreadable'));
        expect(await readAll(good)).toBe('y');
    });

    test('the same file has one key, and a lookalike has its own', async () => {
        const bytes = Buffer.alloc(5 * MIB);
        const same = phone.addDocument({ name: 'a', bytes });
        const other = phone.addDocument({
            name: 'a',
            bytes: Buffer.from(bytes).fill(1, 5 * MIB - 1),
        });
        const keys = [];
        for (const documents of [[same, other], [other], [same]]) {
            phone.answer('pick', documents);
            keys.push(...(await picker.pick({ multiple: true })).map(({ key, uri }) => key ?? uri));
        }
        expect(keys.map((key) => keys.indexOf(key))).toEqual([0, 1, 1, 0]);
    });

    test('a file can be picked again after its copy has gone', async () => {
        await pickDocuments({ name: 'a', bytes: 'x' });
        await files.clear('incoming');
        expect(await readAll((await pickDocuments({ name: 'a', bytes: 'x' }))[0])).toBe('x');
    });

    test('a sweep during a pick waits for its end', async () => {
        phone.placeAppFile(`${CACHE}/DocumentPicker/old`, 'leftover');
        const close = phone.hold('pick');
        const picking = pickDocuments({ name: 'a', bytes: 'picked' });
        await files.clearLeftovers();
        close();
        expect(await readAll((await picking)[0])).toBe('picked');
        expect(phone.appHolds('leftover')).toBe(false);
    });

    onIos(() => {
        test("the system's copy is moved, not copied", async () => {
            await pickDocuments({ name: 'a', bytes: 'x' });
            expect(paths()).toEqual([expect.stringContaining(`${CACHE}/incoming/`)]);
        });
    });
});

onAndroid(() => {
    describe('staging a document', () => {
        test('the copy lives only while the source is open, and the original stays', async () => {
            const [item] = await pickDocuments({ name: 'a', bytes: 'original' });
            const source = await files.open(item);
            expect(paths()).toEqual([expect.stringContaining('cache/staging/')]);
            await source.close();
            await files.remove(item);
            expect(paths()).toEqual([]);
            expect(await readAll(item)).toBe('original');
        });

        test('a provider that streams, with no size, is read in full', async () => {
            const [item] = await pickDocuments({ name: 'a', bytes: 'streamed', streamed: true });
            expect(item.size).toBeNull();
            expect(await readAll(item)).toBe('streamed');
        });

        test('a copy that is cut short is refused', async () => {
            const [item] = await pickDocuments({ name: 'a', bytes: 'half', reportedSize: 8 });
            await expect(files.open(item)).rejects.toMatchObject(coded('source_unreadable'));
            expect(paths()).toEqual([]);
        });

        test('a stream that is cut short is not called an edit', async () => {
            const cut = {
                name: 'a',
                bytes: 'half',
                reportedSize: 8,
                streamed: true,
                modified: null,
            };
            const [item] = await pickDocuments(cut);
            await expect(files.open(item)).rejects.toMatchObject(coded('source_unreadable'));
        });

        test('a provider is not asked for its size, which can take a whole read', async () => {
            const uri = 'content://com.example.files/1';
            const [item] = await pickDocuments({ name: 'a', bytes: 'all', streamed: true, uri });
            expect(await readAll(item)).toBe('all');
            expect(phone.stalls).not.toContain('script');
        });

        test.each([
            ['in its time', {}, 'after!'],
            ['in its size, where the provider keeps no time', { modified: null }, 'longer now'],
        ])('an edit since the pick shows %s', async (_, more, bytes) => {
            const [item] = await pickDocuments({ name: 'a', bytes: 'before', ...more });
            expect(await readAll(item)).toBe('before');
            phone.edit(item, bytes);
            await expect(files.open(item)).rejects.toMatchObject(coded('source_changed'));
            expect(paths()).toEqual([]);
        });

        test('only a document on the device is peeked at, and none is copied for it', async () => {
            const items = await pickDocuments(
                { name: 'a', bytes: 'local', local: true },
                { name: 'b', bytes: 'cloud' },
                { name: 'c', local: true, unreadable: true },
            );
            const [local, ...others] = await Promise.all(items.map((item) => files.peek(item, 3)));
            expect([textOf(local), ...others]).toEqual(['loc', null, null]);
            expect(textOf(await files.peek(items[0], 2, 3))).toBe('al');
            expect([paths(), phone.stalls]).toEqual([[], []]);
        });

        test('a copy that does not fit leaves no part of it', async () => {
            const [item] = await pickDocuments({ name: 'a', bytes: new Uint8Array(9 * MIB) });
            phone.setCapacity(8 * MIB);
            await expect(files.open(item)).rejects.toMatchObject(coded('disk_full'));
            expect(paths()).toEqual([]);
        });

        test('a cancel answers at once, and the copy goes when it lands', async () => {
            const [item] = await pickDocuments({ name: 'a', bytes: 'secret' });
            const land = phone.hold('copy');
            const cancel = new AbortController();
            const opening = files.open(item, cancel.signal);
            cancel.abort();
            await expect(opening).rejects.toMatchObject(coded('cancelled'));
            land();
            await settle();
            expect(phone.calls).toContain('copy');
            expect(paths()).toEqual([]);
        });
    });
});

describe('deleting', () => {
    test('clearing an area leaves the others', async () => {
        await makeItem('a', 'plain');
        await makeItem('a', 'sealed', null, 'sealed');
        await files.clear('plain');
        await files.clear('staging');
        expect(phone.appFiles().map(({ bytes }) => textOf(bytes))).toEqual(['sealed']);
    });

    test('nothing outside the areas is removed, even if it is called owned', async () => {
        const item = await makeItem('a', 'x');
        phone.placeAppFile(`${CACHE}/other/slot/a`, 'kept');
        await files.remove({ ...item, uri: item.uri.replace(/plain\/.*/, 'other/slot/a') });
        expect(phone.appHolds('kept')).toBe(true);
    });

    onIos(() =>
        test('a sweep spares an opened file that has not been taken in', async () => {
            phone.placeAppFile('Documents/Inbox/a', 'x');
            await files.clearLeftovers();
            expect(paths()).toEqual(['Documents/Inbox/a']);
        }),
    );

    onAndroid(() =>
        test("a provider's URI is read exactly as it was granted", async () => {
            const uri = 'content://com.example.files/root//storage/é a.dfx';
            const [item] = await pickDocuments({ name: 'a.dfx', bytes: 'whole', uri });
            expect(await readAll(item)).toBe('whole');
        }),
    );

    test('a sweep takes what the libraries left, even past one that fails', async () => {
        const apple = ['tmp/app-Inbox', 'group/Library/Caches/expo-sharing/1'];
        const folders = [`${CACHE}/DocumentPicker`, `${CACHE}/expo-sharing/1`];
        [...folders, ...(isIos ? apple : [])].forEach((at) => phone.placeAppFile(`${at}/a`, 'x'));
        phone.fail('delete');
        await expect(files.clearLeftovers()).rejects.toMatchObject(coded('write_failed'));
        expect(paths()).toHaveLength(1);
        await files.clearLeftovers();
        expect(paths()).toEqual([]);
    });
});
