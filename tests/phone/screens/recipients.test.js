/** Who something is for and from, as Recipients shows it and as the shared bytes prove it. */
import { screen, within } from '@testing-library/react-native';
import { createCore } from '../../../core/index.js';
import { memorySink, memorySource } from '../../../core/streams.js';
import { shortFingerprint } from '../../../services/vault/records.js';
import { seededDocument } from '../../services/seeding.js';
import phone from '../fakes';
import { isIos } from '../helpers';
import { storedContact } from './correspondents';
import * as user from './driver';

const EACH_OPENS_ALL = 'Each of them can open all the items.';
const SENDER_DELETED = 'The sender identity was deleted. Choose another.';

const core = createCore();
const [bo, oldEd, chie, newEd] = ['Bo', 'Ed', 'Chie', 'Ed'].map((name) => ({
    name,
    ...core.generateKeys(),
}));
const PEOPLE = [bo, oldEd, chie, newEd];
const tagged = ({ name, fingerprint }) => `${name} · ${shortFingerprint(fingerprint)}`;
const rowOf = ({ name, fingerprint }) => `${name}, ${shortFingerprint(fingerprint)}`;

const VAULT = {
    ...JSON.parse(seededDocument({ identities: ['Ana', 'Work'], realScrypt: true })),
    contacts: PEOPLE.map(storedContact),
};
const [ana, work] = VAULT.identities;

const start = () => user.startAsAna({}, VAULT);
const pickFiles = (...names) => user.pick('Files', ...names.map((name) => ({ name, bytes: name })));
const chooseSender = (identity) => user.choose('Sender identity', tagged(identity));
const labelsOf = (controls) => controls.map(({ props }) => props.accessibilityLabel);
const chips = () => labelsOf(within(screen.getByTestId('chosen')).getAllByRole('button'));
const shortcut = async () => labelsOf([await user.find('button', /^Same as last time/)])[0];

/** Those of the contacts for whom `open(identities)` resolves, and what the last of them got. */
async function readersOf(open) {
    const results = await Promise.all(PEOPLE.map((one) => open([one]).catch(() => null)));
    const { senderFingerprint, metas } = results.findLast(Boolean);
    return {
        readers: PEOPLE.filter((_, at) => results[at]).map(tagged),
        sender: VAULT.identities.find((one) => one.fingerprint === senderFingerprint).name,
        names: metas?.map(({ name }) => name),
    };
}

/** Encrypts and shares the selection, and resolves to who can open what from whom. */
async function send() {
    await user.tap('Encrypt');
    await user.tap('Share');
    await user.tap('Done');
    const source = memorySource(phone.shared.at(-1).files[0].bytes);
    return readersOf((identities) => core.decrypt({ source, identities, sinkFor: memorySink }));
}

async function sendTo(people, sender) {
    await pickFiles('earlier.txt');
    if (sender) await chooseSender(sender);
    for (const person of people) await user.tick(rowOf(person));
    await send();
}

async function deleteWork() {
    await user.tab('Identities');
    await user.tap('Work');
    await user.tap('Delete');
    await user.type('Type the identity’s name', 'Work');
    await user.type('Password', user.PASSWORD);
    await user.tap('Delete');
    await user.tab('Encrypt');
}

async function writeMessage() {
    await user.tap('Text');
    await user.type('Message', 'hello');
    await user.tap('Continue');
}

test('several people are told that each can open all of several items', async () => {
    await start();
    await pickFiles('a.pdf', 'b.pdf');
    await user.choose('Send as', 'A separate file per item');
    await user.find('button', 'Send as, A separate file per item');
    await user.tick('Bo');
    expect(screen.queryByText(EACH_OPENS_ALL)).toBeNull();
    await user.tick('Chie');
    await user.sees(EACH_OPENS_ALL);

    await user.tap('Selection');
    await user.tap('Remove a.pdf');
    await user.tap('Done');
    expect(screen.queryByText(EACH_OPENS_ALL)).toBeNull();
    expect(await send()).toEqual({
        readers: [bo, chie].map(tagged),
        sender: 'Ana',
        names: ['b.pdf'],
    });
});

test('namesakes are told apart, and a ticked one’s newer namesake is named', async () => {
    const newer = `A newer contact has the same name: ${tagged(newEd)}. Check which is right.`;
    await start();
    await pickFiles('a.pdf');
    await user.tick('Bo');
    await user.tick(rowOf(newEd));
    expect(screen.queryByText(/^A newer contact/)).toBeNull();
    await user.tick(rowOf(oldEd));
    await user.sees(newer);
    expect(chips()).toEqual(['Remove Bo', `Remove ${tagged(newEd)}`, `Remove ${tagged(oldEd)}`]);
    expect(screen.getByTestId('chosen')).toHaveTextContent(shortFingerprint(oldEd.fingerprint), {
        exact: false,
    });

    await user.tap(`Remove ${tagged(newEd)}`);
    expect(labelsOf(screen.getAllByRole('checkbox', { checked: true }))).toEqual(
        [bo, oldEd].map(rowOf),
    );
    expect((await send()).readers).toEqual([bo, oldEd].map(tagged));

    await pickFiles('b.pdf');
    await user.sees(`Bo, ${tagged(oldEd)}`);
    await user.tap('Same as last time');
    await user.sees(newer);
});

test('"Same as last time" brings last time’s sender, unless one has been chosen', async () => {
    await start();
    await sendTo([bo], work);
    await pickFiles('a.pdf');
    expect(await shortcut()).toBe('Same as last time, Bo, From Work');
    await user.tap('Same as last time');
    await user.find('button', `Sender identity, ${tagged(work)}`);
    await user.tap('Include me');
    expect(chips()).toEqual(['Remove Bo', 'Remove Work']);
    await user.tap('Remove Work');
    expect(await send()).toMatchObject({ readers: [tagged(bo)], sender: 'Work' });

    await pickFiles('b.pdf');
    await chooseSender(ana);
    expect(await shortcut()).toBe('Same as last time, Bo, From Ana');
    await user.tap('Same as last time');
    expect(await send()).toMatchObject({ readers: [tagged(bo)], sender: 'Ana' });
});

test('"Same as last time" says when its people or its sender are no longer the same', async () => {
    await start();
    await sendTo([bo, chie], work);
    await user.tab('Contacts');
    await user.tap('Chie');
    await user.tap('Delete');
    await user.tap('Delete');
    await deleteWork();

    await pickFiles('a.pdf');
    await user.sees('Left out, as deleted or replaced: 1');
    await user.sees('Last time’s sender was deleted.');
    await user.sees('From Ana');
    await user.tap('Same as last time');
    expect(await send()).toMatchObject({ readers: [tagged(bo)], sender: 'Ana' });
    await pickFiles('b.pdf');
    expect(await shortcut()).toBe('Same as last time, Bo');
});

test('a message keeps its chosen sender, and waits for another once that is deleted', async () => {
    await start();
    await sendTo([chie]);
    await writeMessage();
    await chooseSender(work);
    await user.tap('Same as last time');
    await user.find('button', `Sender identity, ${tagged(work)}`);
    await user.tick('Bo');
    expect(screen.queryByText(EACH_OPENS_ALL)).toBeNull();
    await user.tap('Back');
    await user.tap('Back');
    await deleteWork();

    await user.tap('Text');
    await user.tap('Continue');
    await user.sees(SENDER_DELETED);
    await user.tap('Encrypt');
    await user.until(() => expect(screen.getAllByText(SENDER_DELETED)).toHaveLength(2));
    await chooseSender(ana);
    expect(screen.queryByText(SENDER_DELETED)).toBeNull();
    await user.tap('Encrypt');
    await user.tap('Share');
    const { text } = phone.shared.at(-1);
    expect(await readersOf((identities) => core.decryptText({ text, identities }))).toEqual({
        readers: [bo, chie].map(tagged),
        sender: 'Ana',
    });
});

describe('a file that arrives once someone is ticked', () => {
    beforeEach(async () => {
        await start();
        await pickFiles('beach.jpg');
        await user.tick('Bo');
        const pdf = phone.addDocument({ name: 'for my doctor.pdf', bytes: user.MARKER });
        await user.happens(() => phone.share({ documents: [pdf] }));
        await user.sees('for my doctor.pdf');
    });

    test('is named, also during a search, and is not included', async () => {
        await user.type('Search', 'ch');
        await user.until(() => expect(screen.getAllByRole('checkbox')).toHaveLength(1));
        expect(screen.getByTestId('arrival-offer')).toHaveTextContent(/for my doctor\.pdf/);
        expect(await send()).toMatchObject({ readers: [tagged(bo)], names: ['beach.jpg'] });
    });

    test('is included after "Add it"', async () => {
        await user.tap('Add it');
        await user.sees(/^2 items/);
        expect(screen.queryByTestId('arrival-offer')).toBeNull();
        expect((await send()).names).toEqual(['beach.jpg', 'for my doctor.pdf']);
    });
});

test('the user’s own identities are marked, and their card goes from the chosen sender', async () => {
    const contacts = [...VAULT.contacts.slice(1), { ...VAULT.contacts[0], name: 'Work' }];
    await user.startAsAna({}, { ...VAULT, contacts });
    await sendTo([chie], work);
    await pickFiles('a.pdf');
    await user.sees(`From ${tagged(work)}`);
    expect(labelsOf(screen.getAllByRole('checkbox', { name: /, You$/ }))).toEqual(
        [ana, work].map((identity) => `${rowOf(identity)}, You`),
    );

    await user.tap('Same as last time');
    await user.tap('Include me');
    expect(screen.queryByText('You will not be able to open the result.')).toBeNull();
    await user.tap('Send my card');
    await user.until(() => expect(phone.shared).toHaveLength(2));
    const { name, fingerprint } = core.decodeCard(phone.shared[1].text);
    expect([name, fingerprint]).toEqual(['Work', work.fingerprint]);
});

test('an imported card is ticked only for the files or the message that asked for it', async () => {
    async function importCard(name) {
        await user.tap('Import card');
        await user.type('Card text', core.encodeCard({ name, ...core.generateKeys() }));
        await user.tap('Continue');
        await user.tap('Add contact');
        await user.tap('Done');
        await user.until(() => expect(chips()).toEqual([`Remove ${name}`]));
    }
    await start();
    await writeMessage();
    await importCard('Dan');
    await user.tap('Back');
    await user.tap('Back');
    await pickFiles('a.pdf');
    await importCard('Eve');
});

test('the selection lists all that was added, and counts only what will go', async () => {
    await start();
    const unusable = isIos ? { unreadable: true } : { reportedSize: 2 ** 32 + 1 };
    await user.pick('Files', { name: 'a.pdf', bytes: 'a' }, { name: 'bad.pdf', ...unusable });
    await user.tick('Bo');
    await user.tick('Chie');
    await user.sees(/^1 item/);
    expect(screen.queryByText(EACH_OPENS_ALL)).toBeNull();

    await user.pick('Add files', { name: 'b.pdf', bytes: 'b' }, { name: 'c.pdf', bytes: 'c' });
    await user.sees(/^3 items/);
    await user.tap('Selection');
    expect(labelsOf(screen.getAllByRole('button', { name: /^Remove .*pdf$/ }))).toEqual(
        ['bad', 'a', 'b', 'c'].map((stem) => `Remove ${stem}.pdf`),
    );
    await user.tap('Remove bad.pdf');
    await user.tap('Remove b.pdf');
    await user.tap('Done');
    expect((await send()).names).toEqual(['a.pdf', 'c.pdf']);
});
