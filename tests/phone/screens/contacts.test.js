import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { shortFingerprint } from '../../../services/vault/records.js';
import { twinKeys } from '../../services/twins.js';
import phone from '../fakes';
import { hasBadge } from './badges';
import {
    core,
    lockAndUnlock,
    paste,
    pasteCard,
    pasteMessage,
    readersOf,
    shareIn,
    someone,
    startKnowing,
} from './correspondents';
import * as user from './driver';

const [ed, newEd, bo, chie] = ['Ed', 'Ed', 'Bo', 'Chie'].map((name) => someone(name));

const label = ({ name, fingerprint }) => `${name}, ${shortFingerprint(fingerprint)}`;
const firstHalf = ({ fingerprint }) => fingerprint.slice(0, 32).match(/.{4}/g).join(' ');

/** Each row of the Contacts tab, without its date. */
const rows = () =>
    screen
        .getAllByRole('button', { name: /, Added / })
        .map(({ props }) => props.accessibilityLabel.replace(/, Added .*\d{4}/, ''));

const listIs = (expected) => user.until(() => expect(rows()).toEqual(expected));

async function backFromDetail() {
    await user.find('switch', 'Verified');
    await user.tap('Back');
}

test('Verified turns on and off, and Delete deletes, for the contact on screen', async () => {
    await startKnowing(bo, chie);
    await user.tab('Contacts');
    for (const mark of [', Verified', '']) {
        await user.tap('Chie');
        await user.sees(firstHalf(chie));
        await user.flip('Verified');
        await user.tap('Back');
        await listIs([label(bo), label(chie) + mark]);
        expect(['Bo', 'Chie'].map(hasBadge)).toEqual([false, mark !== '']);
    }
    await user.tap('Chie');
    await user.tap('Delete');
    await user.tap('Delete');
    await listIs([label(bo)]);
});

test("a namesake's card keeps both keys if the user says that it is someone else's", async () => {
    await startKnowing({ ...ed, verified: true });
    await user.tab('Contacts');
    await pasteCard(newEd);
    await user.sees(firstHalf(newEd));
    await user.sees(/^You already have “Ed” with a different key/);
    await user.tap('Same person: replace the key');
    await user.sees(/^Anyone can put any name on a card.*will show an unknown sender/);
    const shown = screen.getAllByText(
        new RegExp(`^(Old|New) key · Ed$|${firstHalf(ed)}|${firstHalf(newEd)}`),
    );
    expect(shown.slice(-4).map(({ props }) => props.children.replace(/\s/g, ' '))).toEqual([
        'Old key · Ed',
        firstHalf(ed),
        'New key · Ed',
        firstHalf(newEd),
    ]);
    await user.happens(() => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'));
    await user.tap('Someone else: keep both');
    await backFromDetail();
    await listIs([`${label(ed)}, Verified`, label(newEd)]);
});

test('a key that is replaced from Recipients is unticked, and the new one is not ticked', async () => {
    await startKnowing({ ...ed, verified: true }, bo);
    await shareIn('hello');
    await user.tap('Continue');
    await user.tick('Ed');
    await pasteCard(newEd);
    await user.tap('Same person: replace the key');
    await user.tap('Replace');
    await user.sees(/^The old key is no longer a recipient/);
    await user.tap('Done');
    expect(await user.find('checkbox', /^Ed, /)).not.toBeChecked();
    expect(screen.getByRole('checkbox', { name: /^Ed, / }).props.accessibilityLabel).toBe(
        label(newEd),
    );
    await user.encryptFor('Bo');
    await user.tap('Copy');
    expect(await readersOf(phone.clipboard, [ed, newEd, bo])).toEqual([['Bo', 'hello']]);
});

test('Replace card takes a card that another app hands over, and ends on the contact', async () => {
    await startKnowing({ ...ed, name: 'Dad', verified: true });
    await user.tab('Contacts');
    await user.tap('Dad');
    await user.tap('Replace card');
    await shareIn(core.encodeCard(newEd));
    await user.tap('Same person: replace the key');
    await user.tap('Replace');
    await backFromDetail();
    await listIs([label({ ...newEd, name: 'Dad' })]);
});

test('Replace card uses one card of a text, and offers the others as usual', async () => {
    await startKnowing({ ...ed, name: 'Dad' });
    await user.tab('Contacts');
    await user.tap('Dad');
    await user.tap('Replace card');
    await paste([newEd, bo].map(core.encodeCard).join('\n'));
    for (const answer of ['Same person: replace the key', 'Replace', 'Add contact', 'Done'])
        await user.tap(answer);
    await backFromDetail();
    await listIs([label(bo), label({ ...newEd, name: 'Dad' })]);
});

test('an encrypted message says when one of its keys has been replaced since', async () => {
    await startKnowing(ed);
    await shareIn('hello');
    await user.tap('Continue');
    await user.encryptFor('Ed');
    await user.sees('For Ed');
    expect(screen.queryByText(/has since been replaced/)).toBeNull();
    await shareIn(core.encodeCard(newEd));
    await user.tap('Same person: replace the key');
    await user.tap('Replace');
    await backFromDetail();
    await user.sees(/has since been replaced/);
});

test('of the cards in one text, only those that are accepted are added and ticked', async () => {
    await startKnowing({ ...chie, name: 'Her old name' });
    await shareIn('hello');
    await user.tap('Continue');
    await user.tap('Import card');
    await paste([ed, bo, chie].map(core.encodeCard).join('\n'));
    for (const answer of ['Skip', 'Add contact', 'Skip']) await user.tap(answer);
    await user.find('heading', 'Added to contacts');
    await user.tap('Done');
    await user.tap('Encrypt');
    await user.tap('Copy');
    expect(await readersOf(phone.clipboard, [ed, bo, chie])).toEqual([['Bo', 'hello']]);
});

test('a card that is a contact already is not said to have been added', async () => {
    await startKnowing(bo);
    await shareIn('hello');
    await user.tap('Continue');
    await pasteCard(bo);
    await user.sees('This card is already in your contacts as “Bo”.');
    await user.tap('Continue');
    await user.find('heading', 'Already in your contacts');
    expect(screen.queryByText('Added to contacts')).toBeNull();
});

test('a card that waits under another is not called new once that one has added it', async () => {
    await startKnowing();
    await shareIn(core.encodeCard(bo));
    await shareIn([bo, chie].map(core.encodeCard).join('\n'));
    await user.sees('1 of 2');
    for (const answer of ['Add contact', 'Skip', 'Done']) await user.tap(answer);
    await user.sees('This card is already in your contacts as “Bo”.');
});

test("a twin's card is refused by the name of the person it resembles", async () => {
    const [alice, twin] = twinKeys().map((keys) => someone('Alice', keys));
    await startKnowing(alice);
    await user.tab('Contacts');
    await pasteCard({ ...twin, name: 'Mallory' });
    await user.sees(/^This card was refused: its fingerprint starts like that of “Alice”/);
});

test('an invitation pasted into Decrypt is offered, also after a lock', async () => {
    await startKnowing();
    await pasteMessage(`This is my contact card.\n\n${core.encodeCard(bo)}`);
    await user.find('button', 'Add contact');
    expect(screen.queryByRole('alert')).toBeNull();
    await lockAndUnlock();
    await user.tap('Add contact');
    await user.find('heading', 'Bo');
});

test('the empty tab has a worded button, and an import ends a search', async () => {
    await startKnowing();
    await user.tab('Contacts');
    await user.sees('Import card');
    await pasteCard(bo);
    await user.tap('Add contact');
    await backFromDetail();

    await user.type('Search', 'zed');
    await user.sees('Nobody matches that search.');
    await pasteCard(chie);
    await user.tap('Add contact');
    await backFromDetail();
    await listIs([label(bo), label(chie)]);
});
