import files from '../../device/files';
import share from '../../device/share';
import phone from './fakes';
import {
    AWKWARD_NAMES,
    coded,
    contents,
    isIos,
    longestName,
    itemsIn,
    makeItem,
    MIB,
    onAndroid,
    onIos,
    settle,
} from './helpers';

const NAMES = [...AWKWARD_NAMES, longestName('a')];
const LARGE = 25 * MIB;

const makeItems = (names) => Promise.all(names.map((name) => makeItem(name, `in ${name.length}`)));

const expectedContents = (names) => names.map((name) => [name, `in ${name.length}`]);

const DONE = isIos ? 'sent' : 'unconfirmed';

async function save(items, signal) {
    const saved = [];
    const error = await share
        .saveToFiles(items, (item) => saved.push(item), signal)
        .catch((e) => e);
    return { saved, code: error?.code };
}

afterEach(() => expect(phone.openHandles).toBe(0));

describe('sharing', () => {
    test('one file goes with its type', async () => {
        const card = await makeItem('Ana.dfcard', 'card', 'application/octet-stream');
        expect(await share.files([card], { title: 'Card' })).toBe(DONE);
        expect(phone.shared).toMatchObject([
            {
                title: 'Card',
                files: [{ name: 'Ana.dfcard', ...(isIos ? {} : { mime: card.mime }) }],
            },
        ]);
    });

    test('several files go in one sheet', async () => {
        expect(await share.files(await makeItems(NAMES), { title: 'All' })).toBe(DONE);
        expect(phone.prompts).toHaveLength(1);
        expect(contents(phone.shared[0].files)).toEqual(expectedContents(NAMES));
    });

    test('a cancel is reported only where it is certain', async () => {
        const items = await makeItems(['a', 'b']);
        [1, 2, 3].forEach(() => phone.answer('share', 'cancel'));
        const outcome = isIos ? 'unsent' : 'unconfirmed';
        expect(await share.files(items.slice(1), {})).toBe(outcome);
        expect(await share.files(items, {})).toBe(outcome);
        expect(await share.text('words', {})).toBe(outcome);
        expect(share.lingerMs).toBe(isIos ? 0 : 60_000);
    });

    test('an app that confirms the share is believed', async () => {
        phone.answer('share', 'confirmed');
        expect(await share.files(await makeItems(['a', 'b']), {})).toBe('sent');
    });

    onIos(() =>
        test.each([
            ['Messages', 'sent', 'sent'],
            ['AirDrop', 'sent', 'sent'],
            ['Files', 'sent', 'sent'],
            ['Copy', 'unconfirmed', 'sent'],
            ['Print', 'unconfirmed', 'unconfirmed'],
            ['Telegram', 'unconfirmed', 'unconfirmed'],
            ['cancel in Telegram', 'unconfirmed', 'unconfirmed'],
            ['cancel in Signal', 'unsent', 'unsent'],
        ])('after %s, a file is %s and a text %s', async (answer, ofFile, ofText) => {
            [1, 2].forEach(() => phone.answer('share', answer));
            expect(await share.files(await makeItems(['a']))).toBe(ofFile);
            expect(await share.text('words')).toBe(ofText);
        }),
    );

    test('a renamed file goes under its new name, and can still be removed', async () => {
        const item = await files.rename(await makeItem('secret.dfx', 'sealed'), '[1] é.dfx');
        await share.files([item], {});
        expect(contents(phone.shared[0].files)).toEqual([['[1] é.dfx', 'sealed']]);
        await files.remove(item);
        expect(phone.appFiles()).toEqual([]);
    });

    onAndroid(() =>
        test.each([1, 2])('an unanswered sheet of %i ends when the user is back', async (count) => {
            phone.hold('share');
            const sharing = share.files(await makeItems(['a', 'b'].slice(0, count)), {});
            phone.setAppState('active');
            expect(await Promise.race([sharing, settle().then(settle)])).toBe('unconfirmed');
        }),
    );

    test('a text share ends when an activity is chosen and then cancelled', async () => {
        phone.answer('share', 'cancel activity');
        const delivery = await Promise.race([share.text('words', {}), settle()]);
        expect(delivery).toBe(isIos ? 'unsent' : 'unconfirmed');
    });

    test('text goes as it is', async () => {
        expect(await share.text('DFMSG1:abc', { title: 'Message' })).toBe(DONE);
        expect(phone.shared).toEqual([{ text: 'DFMSG1:abc', title: 'Message' }]);
    });

    test('a failed sheet and a missing file are coded', async () => {
        const items = await makeItems(['a', 'b']);
        phone.fail('share');
        await expect(share.text('words', {})).rejects.toMatchObject(coded('share_failed'));
        await files.remove(items[1]);
        await expect(share.files(items, {})).rejects.toMatchObject(coded('share_failed'));
    });
});

describe('saving to files', () => {
    test('all are saved with one question', async () => {
        const items = await makeItems(AWKWARD_NAMES);
        expect(await save(items)).toEqual({ saved: items });
        expect(contents(phone.saved())).toEqual(expectedContents(AWKWARD_NAMES));
        expect(phone.prompts).toEqual([{ kind: 'folder' }]);
    });

    test("a file is saved under its item's name, and keeps its own for a share", async () => {
        const file = await makeItem('7f3a9c21.dfx', 'sealed');
        const item = { ...file, name: longestName('a') };
        phone.answer('folder', 'cancel');
        await save([item]);
        expect((await save([item])).saved[0]).toBe(item);
        expect(contents(phone.saved())).toEqual([[item.name, 'sealed']]);
        await share.files([file], {});
        expect(contents(phone.shared[0].files)).toEqual([[file.name, 'sealed']]);
    });

    test('a cancel is quiet and saves nothing', async () => {
        phone.answer('folder', 'cancel');
        expect(await save(await makeItems(['a']))).toEqual({ saved: [] });
        expect(phone.saved()).toEqual([]);
    });

    test('a failed picker is not taken for a cancel', async () => {
        phone.fail('folder');
        expect(await save(await makeItems(['a']))).toEqual({ saved: [], code: 'save_failed' });
    });

    onAndroid(() => {
        test("a clash is numbered before the extension, and the user's file stays", async () => {
            phone.addSaved({ name: 'my photo.jpg', bytes: 'theirs' });
            await save([await makeItem('my photo.jpg', 'ours'), await makeItem('empty', '')]);
            expect(contents(phone.saved())).toEqual([
                ['my photo.jpg', 'theirs'],
                ['my photo (1).jpg', 'ours'],
                ['empty', ''],
            ]);
        });

        test('a stop keeps the files that are whole, and no part of the next', async () => {
            const items = [await makeItem('a', 'x'), await makeItem('b', new Uint8Array(LARGE))];
            const stop = new AbortController();
            const saving = save([...items, await makeItem('c', '')], stop.signal);
            while (phone.saved().length < 2) await Promise.race([settle(), saving]);
            stop.abort();
            expect(await saving).toEqual({ saved: [items[0]] });
            expect(contents(phone.saved())).toEqual([['a', 'x']]);
        });

        test('a file of several pieces arrives whole', async () => {
            const bytes = Buffer.alloc(LARGE, 'seven b');
            await save([await makeItem('large', bytes)]);
            expect(bytes.equals(phone.saved()[0].bytes)).toBe(true);
        });

        test('a clash on the longest name shortens ours to make room for a number', async () => {
            const name = longestName('a');
            phone.addSaved({ name, bytes: 'theirs' });
            const items = [await makeItem(name, 'one'), await makeItem(name, 'two')];
            expect(await save(items)).toEqual({ saved: items });
            expect(contents(phone.saved())).toEqual([
                [name, 'theirs'],
                [expect.stringMatching(/^写+…写+aaaaa\.txt$/), 'one'],
                [expect.stringMatching(/^写+…写+aaaaa \(1\)\.txt$/), 'two'],
            ]);
        });

        describe('a large file, in a folder that cannot append', () => {
            const large = () => makeItem('a.dfx', Buffer.alloc(LARGE));
            const sizes = () => phone.saved().map(({ name, bytes }) => [name, bytes.length]);

            async function deliveries(items) {
                const reported = [];
                await share.saveToFiles(items, (_, delivery) => reported.push(delivery));
                return reported;
            }

            beforeEach(() => phone.setCloudFolder('refuses'));

            test.each(['refuses', 'truncates'])('goes as one stream if it %s', async (way) => {
                const file = await large();
                const items = ['a.dfx', 'b.dfx', 'b.dfx'].map((name) => ({ ...file, name }));
                phone.addSaved({ name: 'a.dfx', bytes: 'theirs' });
                phone.setCloudFolder(way);
                expect(await deliveries(items)).toEqual(['sent', 'sent', 'sent']);
                expect(sizes()).toEqual([
                    ['a.dfx', 6],
                    ['a (1).dfx', LARGE],
                    ['b.dfx', LARGE],
                    ['b (1).dfx', LARGE],
                ]);
                expect(await itemsIn('plain')).toMatchObject([{ name: 'a.dfx' }]);
            });

            test.each([
                ['fails', () => phone.fail('saveStream')],
                ['is cut short', () => phone.setCloudFolder('cuts')],
            ])('leaves nothing if the stream %s', async (_, spoil) => {
                spoil();
                expect(await save([await large()])).toEqual({ saved: [], code: 'folder_refused' });
                expect(sizes()).toEqual([]);
            });

            test("never has another's new file deleted in its place", async () => {
                const land = phone.hold('copy');
                const saving = save([await large()]);
                while (!phone.calls.includes('delete')) await settle();
                await settle();
                phone.addSaved({ name: 'synced', bytes: 'theirs' });
                phone.fail('saveCreate');
                land();
                expect((await saving).code).toBe('folder_refused');
                expect(sizes()).toEqual([['synced', 6]]);
            });

            test('is unconfirmed if the folder renames it, so that it cannot be checked', async () => {
                phone.addSaved({ name: 'A.DFX', bytes: 'theirs' });
                expect(await deliveries([await large()])).toEqual(['unconfirmed']);
                expect(sizes().map(([, size]) => size)).toEqual([6, LARGE]);
            });
        });

        test.each([
            ['saveCreate', 'folder_refused'],
            ['saveWrite', 'folder_refused'],
            ['read', 'save_failed'],
        ])('a failed %s costs one', async (call, code) => {
            const items = await makeItems(['a', 'b', 'c']);
            phone.fail(call, { skip: 1 });
            expect(await save(items)).toEqual({ saved: [items[0], items[2]], code });
            expect(contents(phone.saved())).toEqual(expectedContents(['a', 'c']));
        });

        test('a full disk says so and leaves no part of the file', async () => {
            const item = await makeItem('large', new Uint8Array(9 * MIB));
            phone.setCapacity(14 * MIB);
            expect(await save([item])).toEqual({ saved: [], code: 'disk_full' });
            expect(phone.saved()).toEqual([]);
        });
    });
});
