/** "Encrypt for someone": from Decrypted to Recipients, with no plaintext leaving the app. */
import { screen } from '@testing-library/react-native';
import words from '../../../locales/en.json';
import { jpeg } from '../../services/picture_samples';
import phone from '../fakes';
import { contents } from '../helpers';
import { ana, someone, startKnowing } from './correspondents';
import * as user from './driver';
import {
    containerFrom,
    contentsFor,
    filesIn,
    handOver,
    listIs,
    openedBy,
    sharedFiles,
    shot,
} from './sets';

const [chie, dan] = ['Chie', 'Dan'].map((name) => someone(name));

const picture = (name) => ({
    name,
    mime: 'image/jpeg',
    bytes: Buffer.concat([jpeg(40, 30), shot(name).bytes].map((part) => Buffer.from(part))),
});
const [first, second, letter] = [picture('1.jpg'), picture('scan'), shot('letter.pdf')];

beforeEach(async () => {
    await startKnowing(chie, dan);
    await user.decrypt(await containerFrom(chie, [first, second, letter]));
    await user.tick('1.jpg');
});

afterEach(() => {
    expect(sharedFiles().filter(({ bytes }) => Buffer.from(bytes).includes(user.MARKER))).toEqual(
        [],
    );
    expect([...phone.saved(), ...phone.savedPhotos()]).toEqual([]);
});

async function forward(button = 'Share') {
    await user.tap(button);
    await user.tap('Encrypt for someone');
    await user.sees('Recipients');
}

/** Resolves to what Dan gets. */
async function sendToDan() {
    await user.encryptFor('Dan');
    await user.sees('For Dan');
    await user.tap('Share');
    await user.tap('Done');
    expect(await contentsFor(chie, sharedFiles())).toEqual([]);
    return contentsFor(dan, sharedFiles());
}

test('the ticked items go on from the user, and leaving Result leaves Decrypted', async () => {
    await user.tick('letter.pdf');
    await forward();
    expect(await sendToDan()).toEqual(contents([first, letter]));
    expect((await openedBy(dan, sharedFiles()[0])).senderFingerprint).toBe(ana.fingerprint);
    await user.tab('Encrypt');
    await listIs(/^1.jpg \| \+1 \| For Dan/);
    await user.until(() => expect(phone.appHolds(user.MARKER)).toBe(false));
});

test('the viewer passes on only the picture in view, with its type', async () => {
    await user.tap('Show scan');
    await forward('Share scan');
    expect(await sendToDan()).toEqual(contents([second]));
    expect((await openedBy(dan, sharedFiles()[0])).items[0].mime).toBe('image/jpeg');
});

test('Back from Recipients returns to Decrypted as it was, and forgets who was ticked', async () => {
    await forward();
    await user.tick('Chie');
    await user.tap('Back');
    await user.sees(/^1 of 3 selected/);
    expect(screen.queryByText('Shared')).not.toBeOnTheScreen();
    await forward();
    expect(await sendToDan()).toEqual(contents([first]));
});

test('a file that arrives meanwhile does not go along, and is offered afterwards', async () => {
    await forward();
    await handOver(shot('for my doctor.pdf'));
    await user.sees(words.arrival.notIncluded);
    expect(await sendToDan()).toEqual(contents([first]));
    await user.find('button', /^Selection, 1 item.*, for my doctor.pdf$/);
});

describe('a lock leaves no plaintext', () => {
    async function lockThenUnlock(meanwhile = () => {}) {
        expect(phone.appHolds(user.MARKER)).toBe(true);
        await user.leaveAndReturn();
        await user.happens(meanwhile);
        await user.until(() => expect(phone.appHolds(user.MARKER)).toBe(false));
        await user.unlock();
    }

    test('on Recipients, and ends the selection', async () => {
        await forward();
        await user.tick('Dan');
        await lockThenUnlock();
        await user.sees(words.decrypt.removedByLock);
    });

    test('during the encryption, which can then be done anew', async () => {
        await forward();
        const release = phone.hold('move');
        await user.encryptFor('Chie');
        await user.until(() => expect(phone.hasReached('move')).toBe(true));
        await lockThenUnlock(release);
        await user.tap('Decrypt again');
        expect(filesIn('outbox')).toHaveLength(0);
        await user.tick('letter.pdf');
        await forward();
        expect(await sendToDan()).toEqual(contents([letter]));
    });

    test('on Result, whose file can still be sent', async () => {
        await forward();
        await user.encryptFor('Dan');
        await user.sees('For Dan');
        await lockThenUnlock();
        await user.tap('Share');
        await user.tap('Done');
        await user.tab('Encrypt');
        await listIs(/For Dan .* Shared/);
        expect(await contentsFor(dan, sharedFiles())).toEqual(contents([first]));
    });
});
