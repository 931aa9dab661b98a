import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { readVault, writeVault } from './stored_vault.js';

export const PASSWORD = 'correct horse battery';

// An icon is a character of its font's own.
const ICONS = /\p{Private_Use}/gu;

export const file = (name, bytes, mimeType = 'application/octet-stream') => ({
    name,
    mimeType,
    buffer: Buffer.from(bytes),
});

/** Retries `check` until it stops throwing, for what happens just after the screen changes. */
export async function eventually(check, tries = 200) {
    try {
        return await check();
    } catch (error) {
        if (tries === 0) throw error;
        await sleep(50);
        return eventually(check, tries - 1);
    }
}

/** Matches a label that is `name`, or `name` and then details or a count. */
const leading = (name) =>
    new RegExp(`^${name.replace(/[^\p{L}\p{N} ]/gu, '\\$&')}(, | \\(\\d+\\)$|（\\d+）$|$)`);

/**
 * Runs in the page. A deliberate person takes a second before each tap, so none is taken for half
 * of a double tap. The second passes on the events' clock alone, and costs a test nothing.
 */
function takeTimeOverTaps() {
    let taken = 0;
    addEventListener('pointerdown', () => (taken += window.inAHurry ? 0 : 1000), true);
    Object.defineProperty(UIEvent.prototype, 'timeStamp', {
        configurable: true,
        get() {
            return Reflect.get(Event.prototype, 'timeStamp', this) + taken;
        },
    });
}

/** One person at the app's real screens, who finds things by their roles and words. */
export class User {
    constructor(page, profile) {
        this.page = page;
        this.profile = profile;
        // The page may be closed or reloaded before these arrive.
        Promise.allSettled([page.addInitScript(takeTimeOverTaps), page.evaluate(takeTimeOverTaps)]);
    }

    find = (role, name) => this.page.getByRole(role, { name, exact: true }).last();
    press = (control) => control.click();
    tap = (name) => this.press(this.find('button', leading(name)));
    tab = (name) => this.press(this.find('tab', leading(name)));
    tick = (name) => this.press(this.find('checkbox', leading(name)));
    type = (label, text) => this.find('textbox', label).fill(text);
    text = (text) => this.page.getByText(text, { exact: true }).filter({ visible: true });
    sees = (text) => this.text(text).first().waitFor();
    reaches = (title) => this.find('heading', title).waitFor();
    clipboard = () => this.page.evaluate(() => navigator.clipboard.readText());
    fingerprint = () => this.page.getByTestId('fingerprint').last().innerText();
    vault = async () => JSON.parse(await readVault(this.page));
    storeVault = (text) => writeVault(this.page, text);

    /** The cards in the list of the Encrypt or Decrypt tab, or only those that have `text`. */
    entries = (text) => this.page.getByTestId('entry').filter({ hasText: text, visible: true });
    openEntry = (text) => this.press(this.entries(text));

    /** Checks that the list in view has one card for each of `patterns`, in their order. */
    lists(...patterns) {
        return eventually(async () => {
            const cards = await this.entries().allTextContents();
            assert.equal(cards.length, patterns.length, cards.join('\n'));
            cards.forEach((card, at) => assert.match(card.replace(ICONS, '|'), patterns[at]));
        });
    }

    async choose(row, option) {
        await this.tap(row);
        await this.press(this.find('radio', option));
    }

    async pick(button, files) {
        const [chooser] = await Promise.all([
            this.page.waitForEvent('filechooser'),
            this.tap(button),
        ]);
        await chooser.setFiles(files);
    }

    /** Taps `button` and resolves to the downloads that it starts, once there are `count`. */
    async downloads(button, count = 1) {
        const started = [];
        const note = (download) => started.push(download);
        this.page.on('download', note);
        const all = this.page.waitForEvent('download', {
            predicate: () => started.length >= count,
            timeout: 120_000,
        });
        await Promise.all([all, this.tap(button)]);
        this.page.off('download', note);
        return started;
    }

    /** As `downloads`, read into files that `pick` takes. */
    async save(button, count) {
        const read = async (one) => file(one.suggestedFilename(), await readFile(await one.path()));
        return Promise.all((await this.downloads(button, count)).map(read));
    }

    async setPassword() {
        await this.type('Password', PASSWORD);
        await this.type('Confirm password', PASSWORD);
        await this.tap('Set password');
    }

    async createIdentity(name) {
        await this.type('Name', name);
        await this.tap('Create identity');
        await this.tap('Later');
    }

    async setUp(name) {
        await this.setPassword();
        await this.createIdentity(name);
        return this;
    }

    async unlock(password = PASSWORD) {
        await this.type('Password', password);
        await this.tap('Unlock');
    }

    async lockAndUnlock() {
        await this.tap('Lock');
        await this.unlock();
    }

    async restart() {
        await this.page.reload();
        await this.unlock();
    }

    async killBrowser() {
        const context = this.page.context();
        const session = await context.browser().newBrowserCDPSession();
        const { processInfo } = await session.send('SystemInfo.getProcessInfo');
        const closed = context.waitForEvent('close');
        // The browser leads a group of its own, which holds the process that writes its storage.
        process.kill(-processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL');
        await closed;
    }

    async card(name) {
        await this.tab('Identities');
        await this.tap(name);
        await this.tap('Copy');
        await this.sees('Copied');
        await this.tap('Back');
        return this.clipboard();
    }

    async pasteCard(card) {
        await this.tap('Import card');
        await this.type('Card text', card);
        await this.tap('Continue');
    }

    /** From Recipients, and back there. */
    async importCard(card) {
        await this.pasteCard(card);
        await this.tap('Add contact');
        await this.tap('Done');
    }

    async addContact(card) {
        await this.tab('Contacts');
        await this.pasteCard(card);
        await this.tap('Add contact');
        await this.find('switch', 'Verified').waitFor();
        await this.tap('Back');
    }

    async encryptFor(...names) {
        for (const name of names) await this.tick(name);
        await this.tap('Encrypt');
    }

    async selectFiles(files) {
        await this.tab('Encrypt');
        await this.pick('Files', files);
    }

    /** Encrypts and saves, from Home back to Home. Resolves to a list of the one saved container. */
    async send(files, ...names) {
        await this.selectFiles(files);
        await this.encryptFor(...names);
        const saved = await this.save('Save to Files');
        await this.tap('Done');
        return saved;
    }

    async decrypt(files) {
        await this.tab('Decrypt');
        await this.pick('Pick files', files);
    }

    /** The paths of the files in the app's private storage, its marker aside. */
    async storedFiles() {
        return (await this.#stored('')).filter((path) => !path.startsWith('marker/'));
    }

    async storedIn(...areas) {
        return (await this.storedFiles()).filter((path) => areas.includes(path.split('/')[0]));
    }

    /** Deletes a stored file, as a system that is short of space does. */
    loseFile(path) {
        return this.page.evaluate(async ([area, name]) => {
            const root = await navigator.storage.getDirectory();
            await (await root.getDirectoryHandle(area)).removeEntry(name);
        }, path.split('/'));
    }

    /** Overwrites the record of every entry in both lists. */
    spoilRecords() {
        return this.page.evaluate(async () => {
            const root = await navigator.storage.getDirectory();
            for await (const record of (await root.getDirectoryHandle('entries')).values()) {
                await new Blob(['spoilt']).stream().pipeTo(await record.createWritable());
            }
        });
    }

    /** Has the browser say that this many `bytes` are free. */
    reportFreeSpace(bytes) {
        return this.page.evaluate((quota) => {
            navigator.storage.estimate = async () => ({ quota, usage: 0 });
        }, bytes);
    }

    /** Whether `text` is anywhere in the app's storage. */
    async stores(text) {
        const local = await this.page.evaluate(() => JSON.stringify(localStorage));
        const inVault = `${local} ${await readVault(this.page)}`.includes(text);
        return inVault || (await this.#stored(text)).length > 0;
    }

    #stored(text) {
        const list = () =>
            this.page.evaluate(async (wanted) => {
                const paths = [];
                for await (const [area, folder] of await navigator.storage.getDirectory()) {
                    for await (const [name, handle] of folder) {
                        const holds =
                            !wanted || (await (await handle.getFile()).text()).includes(wanted);
                        if (holds) paths.push(`${area}/${name}`);
                    }
                }
                return paths;
            }, text);
        // A file may be deleted while it is being read.
        return eventually(list);
    }

    /** Hides or shows the page, as switching to another app does. */
    setVisible(visible) {
        return this.page.evaluate(
            (state) => {
                Object.defineProperty(document, 'visibilityState', {
                    value: state,
                    configurable: true,
                });
                document.dispatchEvent(new Event('visibilitychange'));
            },
            visible ? 'visible' : 'hidden',
        );
    }
}
