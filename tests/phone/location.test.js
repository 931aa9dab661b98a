import phone from './fakes';
import { onAndroid, onIos, readAll, settle } from './helpers';

const PHOTO = { name: 'a.jpg', bytes: 'at 52N 13E', gps: '52N 13E' };
const UNCHANGED = [PHOTO.bytes, false];
const ZEROED = [`at ${'\0'.repeat(7)}`, true];

// The app asks once a launch, so each test has adapters of its own.
beforeEach(() => jest.resetModules());

/** An item's bytes, and whether it warns that its location may be gone. */
const outcomeOf = async (item) => [await readAll(item), Boolean(item.mayLackLocation)];

async function picked(description, multiple = true) {
    phone.answer('pick', [phone.addDocument(description)]);
    const [item] = await require('../../device/files/picker').default.pick({ multiple });
    return outcomeOf(item);
}

async function received(send, description) {
    const arrivals = require('../../device/arrivals').default;
    const arrival = new Promise((resolve) => arrivals.subscribe(resolve));
    send(phone.addDocument(description));
    await settle();
    return outcomeOf((await arrival).items[0]);
}

const share = (document) => phone.share({ documents: [document] });

onIos(() =>
    test('a photo keeps its location with no question', async () => {
        expect([await picked(PHOTO), await received(share, PHOTO)]).toEqual([UNCHANGED, UNCHANGED]);
        expect(phone.prompts).toEqual([]);
    }),
);

onAndroid(() => {
    test('picking a photo asks for its location, and then reads it unchanged', async () => {
        expect(await picked(PHOTO)).toEqual(UNCHANGED);
        expect(phone.prompts).toEqual([{ kind: 'mediaLocation' }]);
    });

    test('a refusal costs only the location, and the question is not repeated', async () => {
        phone.answer('permission', 'denied');
        expect([await picked(PHOTO), await picked(PHOTO)]).toEqual([ZEROED, ZEROED]);
        expect(phone.prompts).toHaveLength(1);
    });

    test('a question that fails does not fail the pick', async () => {
        phone.fail('permission');
        expect(await picked(PHOTO)).toEqual(ZEROED);
    });

    test('nobody is asked for a document, a card, or after refusing the library', async () => {
        expect(await picked({ name: 'a.pdf', bytes: 'text' })).toEqual(['text', false]);
        await picked(PHOTO, false);
        phone.setPermission('photos', 'denied');
        expect(await picked(PHOTO)).toEqual(ZEROED);
        expect(phone.prompts).toEqual([]);
    });

    test('Android 9 removes nothing, and is not asked', async () => {
        phone.setAndroidApi(28);
        expect([await picked(PHOTO), phone.prompts]).toEqual([UNCHANGED, []]);
    });

    test.each([
        ['shared', share],
        ['opened', phone.openIn],
    ])('a photo that is %s is copied at once, so it warns and does not ask', async (_, send) => {
        expect([await received(send, PHOTO), phone.prompts]).toEqual([ZEROED, []]);
    });

    test.each([
        ['content://media/external/images/media/1', UNCHANGED],
        ['content://media/picker/0/com.android.providers.media.photopicker/media/1', ZEROED],
    ])('with the library allowed, %s is judged by its provider', async (uri, outcome) => {
        phone.setPermission('photos', 'full');
        expect(await received(share, { ...PHOTO, uri })).toEqual(outcome);
    });
});
