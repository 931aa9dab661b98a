import { Paths } from 'expo-file-system';

import arrivals from '../../device/arrivals';
import files from '../../device/files';
import phone from './fakes';
import { APP_ID } from './fakes/state';
import { AWKWARD_NAMES, isIos, MIB, onAndroid, onIos, readAll, settle } from './helpers';

let received, receiving, unsubscribe;

const TRANSFER = isIos ? 'move' : 'copy';

const document = (name, more) => phone.addDocument({ name, bytes: `in ${name.length}`, ...more });

/** The start-up order of the app. */
async function launch() {
    await files.clear('incoming');
    await files.clearLeftovers();
    received = [];
    receiving = [];
    unsubscribe = arrivals.subscribe(
        (arrival) => received.push(arrival),
        (busy) => receiving.push([busy, received.length]),
    );
    await settle();
}

/** Each arrival as its items' bytes or problems, then its texts. */
async function outcomes() {
    await settle();
    const outcome = (item) => item.problem ?? readAll(item);
    return Promise.all(
        received.map(({ items, texts }) => Promise.all([...items.map(outcome), ...texts])),
    );
}

afterEach(() => {
    unsubscribe();
    expect(phone.requests).toEqual([]);
});

describe('at launch', () => {
    test('nothing arrives unasked', async () => {
        await launch();
        expect([await outcomes(), receiving]).toEqual([[], []]);
    });

    onIos(() =>
        test('several opened files arrive together, though only one is announced', async () => {
            phone.openIn(document('a'), document('bb'), document('ccc'));
            await launch();
            expect(await outcomes()).toEqual([['in 1', 'in 2', 'in 3']]);
            expect(received[0].items.map(({ name }) => name)).toEqual(['a', 'bb', 'ccc']);
        }),
    );

    test.each([
        ['share', (sent) => phone.share({ documents: [sent] })],
        ['open in', (sent) => phone.openIn(sent)],
    ])('the %s that started the app outlives the sweep, and comes once', async (_, send) => {
        send(document('a b.dfx'));
        await launch();
        phone.setAppState('background');
        phone.setAppState('active');
        expect(await outcomes()).toEqual([['in 7']]);
    });
});

describe('while running', () => {
    beforeEach(async () => {
        await launch();
        phone.setAppState('background');
    });

    test('shared files keep their names, and only our copies remain', async () => {
        const documents = AWKWARD_NAMES.map((name) => document(name));
        phone.share({ documents });
        expect(await outcomes()).toEqual([AWKWARD_NAMES.map(({ length }) => `in ${length}`)]);
        const [{ items }] = received;
        expect(items).toMatchObject(AWKWARD_NAMES.map((name) => ({ name, owned: true })));
        await files.clear('incoming');
        expect(phone.appFiles()).toEqual([]);
    });

    test.each(['DFMSG1:abc', 'https://example.com/page'])(
        'the text %s stays text',
        async (text) => {
            phone.share({ text });
            await settle();
            expect(received).toEqual([{ items: [], texts: [text] }]);
        },
    );

    test.each(['a.csv', 'a.txt'])('%s is a file, with or without a caption', async (name) => {
        phone.share({ documents: [document(name)] });
        await settle();
        phone.share({ documents: [document(name)], text: 'caption' });
        expect(await outcomes()).toEqual([['in 5'], isIos ? ['in 5', 'caption'] : ['in 5']]);
    });

    test('an opened file keeps its name', async () => {
        phone.openIn(document('scan [1].pdf.dfx'));
        await settle();
        expect(received).toMatchObject([{ items: [{ name: 'scan [1].pdf.dfx' }] }]);
    });

    test('receiving is reported from the first share until the last is delivered', async () => {
        const finish = phone.hold(TRANSFER);
        ['a', 'bb'].forEach((name) => phone.share({ documents: [document(name)] }));
        await settle();
        expect(receiving).toEqual([[true, 0]]);
        finish();
        await settle();
        expect(receiving).toEqual([
            [true, 0],
            [false, 2],
        ]);
    });

    test('the same file can be sent again', async () => {
        const sent = document('a.dfx');
        for (const send of [phone.openIn, phone.openIn, () => phone.share({ documents: [sent] })]) {
            send(sent);
            await settle();
        }
        expect(await outcomes()).toEqual([['in 5'], ['in 5'], ['in 5']]);
        const keys = received.map(({ items }) => items[0].key);
        expect(keys).toEqual(Array(3).fill(received[0].items[0].key));
        expect(keys[0]).toEqual(expect.any(String));
    });

    test('a lock and further shares during an intake lose nothing', async () => {
        const finish = phone.hold(TRANSFER);
        for (const name of ['a', 'bb', 'ccc']) {
            phone.share({ documents: [document(name)] });
            await settle();
            await files.clearLeftovers();
        }
        finish();
        expect(await outcomes()).toEqual([['in 1'], ['in 2'], ['in 3']]);
        expect(phone.appFiles()).toHaveLength(3);
    });

    test('an item that cannot be taken in is reported, and the rest go on', async () => {
        phone.fail(TRANSFER);
        phone.share({ documents: [document('a'), document('bb')] });
        expect(await outcomes()).toEqual([['source_unreadable', 'in 2']]);
        expect(phone.appFiles()).toHaveLength(1);
    });

    test('other links are ignored, and so is everything after unsubscribing', async () => {
        phone.openIn('offline-file-encryption://somewhere');
        unsubscribe();
        phone.share({ text: 'late' });
        expect(await outcomes()).toEqual([]);
    });

    test.each(['secret', 'Inbox/../secret', 'Inbox/..%2Fsecret', 'Inbox/%2E%2E/secret', '%zz'])(
        "the app's own file is refused when named as %s",
        async (path) => {
            phone.placeAppFile(`${Paths.document.name}/secret`, 'private');
            const before = phone.appFiles();
            phone.openIn(Paths.document.uri + path);
            expect(await outcomes()).toEqual([['source_unreadable']]);
            expect(phone.appFiles()).toEqual(before);
        },
    );

    onIos(() => {
        test('files opened together come once, and one that fails does not linger', async () => {
            phone.fail('move');
            phone.openIn(document('a'), document('bb'));
            expect(await outcomes()).toEqual([['source_unreadable', 'in 2']]);
            expect(phone.appFiles()).toHaveLength(1);
        });

        test('an item that the extension could not copy is not lost in silence', async () => {
            phone.share({ documents: [document('a', { unreadable: true }), document('bb')] });
            expect(await outcomes()).toEqual([['not_handed_over', 'in 2']]);
        });

        test('a file opened where it lies is copied, not moved', async () => {
            const { path } = phone.addAsset({ name: 'a.jpg', bytes: 'theirs' });
            for (const time of [1, 2]) {
                phone.openIn(`file://${path}`);
                expect(await outcomes()).toEqual(Array(time).fill(['theirs']));
            }
        });
    });

    onAndroid(() => {
        test.each([
            `content://${APP_ID}.SharingFileProvider/expo_files/secret`,
            `content://0@${APP_ID}.rnshare.fileprovider/rnshare2/secret`,
            `content://${APP_ID.replace('.', '%2E')}.FileSystemFileProvider/expo_files/secret`,
            `file:///data/user/0/${APP_ID}/files/secret`,
        ])('%s is refused without being read', async (uri) => {
            phone.share({ documents: [document('secret', { uri }), document('ok')] });
            expect(await outcomes()).toEqual([['source_unreadable', 'in 2']]);
            expect(phone.calls).not.toContain('resolve');
        });

        test('one provider that refuses does not fail the share', async () => {
            phone.share({ documents: [document('a', { unreadable: true }), document('b.png')] });
            expect(await outcomes()).toEqual([['source_unreadable', 'in 5']]);
            expect(received[0].items[1].name).toBe('b.png');
        });

        test('a file whose provider gives no name is named after its type', async () => {
            phone.fail('name');
            phone.share({ documents: [document('b.png')] });
            await settle();
            expect(received[0].items[0].name).toMatch(/^\d+\.png$/);
        });

        test('copying holds up neither the other modules nor the screen', async () => {
            const unsized = { uri: 'content://com.example.files/1', reportedSize: null };
            phone.share({ documents: [document('a'), document('bb', unsized)] });
            expect(await outcomes()).toEqual([['in 1', 'in 2']]);
            expect(phone.stalls).toEqual([]);
        });

        test('a copy that does not fit is a full disk', async () => {
            phone.setCapacity(8 * MIB);
            phone.share({ documents: [document('a', { bytes: new Uint8Array(9 * MIB) })] });
            expect(await outcomes()).toEqual([['disk_full']]);
        });

        test('an opened stream is refused if it is shorter than its provider says', async () => {
            for (const [index, reportedSize] of [99, 4, null].entries()) {
                const uri = `content://mail/${index}`;
                phone.openIn(document('a', { streamed: true, reportedSize, uri }));
            }
            expect(await outcomes()).toEqual([['source_unreadable'], ['in 1'], ['in 1']]);
        });

        test('a stream is copied once, and refused if it is cut short', async () => {
            const streams = [99, 4, null].map((reportedSize, index) =>
                document('a', { streamed: true, reportedSize, uri: `content://mail/${index}` }),
            );
            phone.share({ documents: streams });
            expect(await outcomes()).toEqual([['source_unreadable', 'in 1', 'in 1']]);
            expect(phone.stalls).toEqual(['queue', 'queue', 'queue']);
            expect(phone.appFiles()).toHaveLength(2);
        });
    });
});

onAndroid(() =>
    test('a share in which the library finds nothing is not lost in silence', async () => {
        phone.share({});
        await launch();
        phone.share({});
        expect(await outcomes()).toEqual([['not_handed_over'], ['not_handed_over']]);
    }),
);
