/** Drives the real App.js on the fake phone, finding things by their roles and words. */
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { BackHandler, Modal } from 'react-native';
import { createApp } from '../../../App';
import phone from '../fakes';
import { settle } from '../helpers';

export const PASSWORD = 'correct horse battery';
export const MARKER = 'a very private marker';

const PATIENCE = { timeout: 20_000, interval: 20 };
const QUIET_TURNS = 4;

export const testFile = (path) => readFileSync(join(process.cwd(), 'tests', path));

/** From the frozen release: Ana's vault, with Богдан as a contact, and what he sent her. */
export const fixture = (name) => testFile(`fixtures/v1/${name}`);
export const vector = (name) => testFile(`vectors/${name}`);

export const until = (check) => waitFor(check, PATIENCE);

/** A `getBy` would print the whole tree at each try that fails, which is most of a wait's time. */
function lastWith(role, name) {
    const found = screen.queryAllByRole(role, { name }).at(-1);
    if (!found) throw new Error(`No ${role} is named ${name}`);
    return found;
}

export const find = (role, name) => until(() => lastWith(role, name));
export const sees = (text) => screen.findAllByText(text, {}, PATIENCE);

/** Does not wait for what the event starts, which a test may be holding. */
export const happens = (event) =>
    act(async () => {
        event();
    });

/** Waits until the app has stopped calling the phone. */
export async function waits() {
    for (let calls; calls !== phone.calls.length;) {
        calls = phone.calls.length;
        for (let turn = 0; turn < QUIET_TURNS; turn += 1) await act(settle);
    }
}

let clock = 0;

/** A finger that comes down on one spot, `pause` ms after it last did. */
export const touch = (pause = 1000) => ({
    nativeEvent: { pageX: 100, pageY: 100, timestamp: (clock += pause) },
});

async function press(role, name) {
    const target = await until(() => {
        const found = lastWith(role, name);
        expect(found).toBeEnabled();
        return found;
    });
    await happens(() => fireEvent.press(target, touch()));
}

const starting = (name) => new RegExp(`^${name}(, | \\(\\d+\\)$|$)`);

export const tap = (name) => press('button', starting(name));
export const tab = (name) => press('tab', name);
export const flip = (name) => press('switch', name);
export const select = (name) => press('radio', name);
export const tick = (name) => press('checkbox', starting(name));

/** Taps a dialog's button, where the screen under it has one of the same name. */
export async function confirm(name) {
    const target = await until(() => within(screen.UNSAFE_getByType(Modal)).getByLabelText(name));
    await happens(() => fireEvent.press(target, touch()));
}

export async function choose(row, option) {
    await tap(row);
    await select(option);
}

export async function type(label, text) {
    fireEvent.changeText(await until(() => screen.getByLabelText(label)), text);
}

let App;

async function mount() {
    render(<App />);
    await happens(() => {});
}

/** Starts a new process. */
export function launch() {
    App = createApp();
    return mount();
}

/** Android mounts the app anew in the same process. */
export async function recreateActivity() {
    screen.unmount();
    await happens(phone.recreateActivity);
    await mount();
}

export async function relaunch() {
    screen.unmount();
    phone.relaunch();
    await launch();
}

export async function unlock(password = PASSWORD) {
    await type('Password', password);
    await tap('Unlock');
}

/** The system ends the app, and the user comes back to it. */
export async function restart() {
    await waits();
    await relaunch();
    await unlock();
}

/** Returns Android's Back button. Call it before the launch. */
export function backButton() {
    const handlers = new Set();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
        handlers.add(handler);
        return { remove: () => handlers.delete(handler) };
    });
    return () => happens(() => [...handlers].reverse().some((handler) => handler()));
}

export const storedVault = () => JSON.parse(phone.storage.get('vault'));

export function storeVault(config, changes) {
    const vault = { ...JSON.parse(fixture('vault.json')), ...changes };
    Object.assign(vault.config, { language: null, autoLockSeconds: 60 }, config);
    phone.storage.set('vault', JSON.stringify(vault));
}

/** Launches on the frozen vault, and unlocks. */
export async function startAsAna(config, changes) {
    storeVault(config, changes);
    await launch();
    await unlock();
    await find('button', 'Settings');
}

export const leaveAndReturn = () =>
    happens(() => ['inactive', 'background', 'active'].forEach(phone.setAppState));

export async function pick(button, ...documents) {
    phone.answer('pick', documents.map(phone.addDocument));
    await tap(button);
}

export async function encryptFor(...names) {
    for (const name of names) await tick(name);
    await tap('Encrypt');
}

export async function decrypt(...documents) {
    await tab('Decrypt');
    await pick('Pick files', ...documents);
}

export const cachedFiles = () =>
    phone.appFiles().filter(({ path }) => !path.endsWith('vault_marker'));
export const promptsOf = (kind) => phone.prompts.filter((prompt) => prompt.kind === kind);

afterEach(() => {
    expect(phone.requests).toEqual([]);
    if (!screen.isDetached) expect(screen.queryByText(/Raw system text|\[missing/)).toBeNull();
});
