/** A day's photos and videos for three people, by each way of sending, on the fake phone. */
import { createCore, toBase64Url } from '../../../core/index.js';
import words from '../../../locales/en.json';
import { CAPS } from '../../../services/jobs/run/packing.js';
import phone from '../fakes';
import { contents } from '../helpers';
import * as user from './driver';
import { finishShare } from './results';

const REAL_CAPS = { ...CAPS };
const shot = (name, size) => ({ name, bytes: `${user.MARKER} ${name}`.padEnd(size, '.') });
const day = [
    ...Array.from({ length: 60 }, (_, index) => shot(`beach_${100 + index}.jpg`, 12_000)),
    shot('waves.mp4', 50_000),
    shot('sunset.mp4', 250_000),
];

// A hundredth of the real sizes, which the browser's and the services' tests use.
beforeAll(() => Object.keys(CAPS).forEach((way) => (CAPS[way] /= 100)));
afterAll(() => Object.assign(CAPS, REAL_CAPS));

const core = createCore();
const friends = ['Chie', 'Dan'].map((name) => ({ name, ...core.generateKeys() }));

async function openedBy(friend, files) {
    const items = [];
    for (const { bytes } of files) {
        await core.decrypt({
            identities: [friend],
            source: { size: bytes.length, read: (at, length) => bytes.subarray(at, at + length) },
            sinkFor({ name }) {
                const item = { name, bytes: '' };
                items.push(item);
                return { append: (piece) => (item.bytes += Buffer.from(piece)) };
            },
        });
    }
    return items;
}

test.each([
    ['one', 1],
    ['signal', 2],
    ['mail', 6],
    ['each', 62],
])(
    'sent as "%s", all 62 come back, and just 5 can be kept',
    async (way, count) => {
        const contacts = friends.map(({ name, fingerprint, kemPublic, x25519Public }) => ({
            id: name,
            name,
            fingerprint,
            kemPublic: toBase64Url(kemPublic),
            x25519Public: toBase64Url(x25519Public),
            verified: false,
            addedAt: '2027-01-01T00:00:00.000Z',
        }));
        await user.startAsAna({}, { contacts });
        await user.pick('Files', ...day);
        if (way !== 'one') await user.choose(words.sendAs.title, words.sendAs[way]);
        await user.encryptFor('Ana', 'Chie', 'Dan');
        await user.tap('Share');
        await finishShare();

        const [{ files }] = phone.shared;
        expect(files.map(({ name }) => name)).toEqual(
            Array(count).fill(expect.stringMatching(/^[0-9a-f]{8}\.dfx$/)),
        );
        const secrets = [
            'beach_1',
            ...friends.map(({ fingerprint }) => Buffer.from(fingerprint.slice(0, 16), 'hex')),
        ];
        expect(
            secrets.filter((secret) =>
                files.some(({ bytes }) => Buffer.from(bytes).includes(secret)),
            ),
        ).toEqual([]);
        for (const friend of friends) expect(await openedBy(friend, files)).toEqual(day);

        await user.decrypt(...files);
        await user.sees(/^62 of 62 selected/);
        await user.tick('Select all');
        for (const { name } of day.slice(0, 5)) await user.tick(name);
        await user.tap('Save to Photos');
        await user.sees(/^0 of 57 selected/);
        expect(contents(phone.savedPhotos())).toEqual(contents(day.slice(0, 5)));
        await user.tap('Discard');
        await user.until(() => expect(phone.appHolds(user.MARKER)).toBe(false));
    },
    120_000,
);
