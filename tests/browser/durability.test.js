/** What the app has confirmed is on the disk, however suddenly the browser ends. */
import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { chromium } from 'playwright-core';
import { findChromium } from '../../scripts/chromium.js';
import { serve } from '../../scripts/serve.js';
import { seededDocument } from '../services/seeding.js';
import { catalog } from './samples.js';
import { PASSWORD, User } from './user.js';

const NEW_PASSWORD = 'a different password';

const site = await serve(0, process.env.WEB_FOLDER);
const profile = await mkdtemp(join(tmpdir(), 'dfx-durability-'));
let context;

after(async () => {
    await context?.close();
    site.close();
    await rm(profile, { recursive: true, force: true, maxRetries: 5 });
});

/** Runs in the page. Chromium survives a kill either way; only these outlast a power cut or a purge. */
function noteRequests() {
    const { transaction } = IDBDatabase.prototype;
    window.requests = new Set();
    IDBDatabase.prototype.transaction = function (...args) {
        const made = transaction.apply(this, args);
        if (made.mode === 'readwrite') window.requests.add(made.durability);
        return made;
    };
    navigator.storage.persist = async () => window.requests.add('persist');
}

async function startBrowser() {
    context = await chromium.launchPersistentContext(profile, {
        executablePath: findChromium(),
        args: ['--disable-gpu'],
        locale: 'en-US',
        reducedMotion: 'reduce',
    });
    await context.addInitScript(noteRequests);
    const [page] = context.pages();
    await page.goto(site.url);
    return new User(page);
}

test('a vault moves out of localStorage, and a new identity and password outlast a kill', async () => {
    let ana = await startBrowser();
    await ana.reaches('Welcome');
    const old = seededDocument({ realScrypt: true });
    await ana.page.evaluate((text) => (localStorage.vault = text), old);
    await ana.page.reload();
    await ana.reaches('Locked');
    assert.deepEqual(
        await ana.page.evaluate(() => [localStorage.length, ...window.requests].sort()),
        [0, 'persist', 'strict'],
    );

    await ana.unlock();
    await ana.tab('Identities');
    await ana.tap('Add identity');
    await ana.createIdentity('Work');
    await ana.tap('Settings');
    await ana.tap('Change password');
    await ana.type('Current password', PASSWORD);
    await ana.type('New password', NEW_PASSWORD);
    await ana.type('Confirm password', NEW_PASSWORD);
    await ana.tap('Change password');
    await ana.sees(catalog('en').settings.passwordChanged);
    await ana.killBrowser();

    // The old copy's removal may not have reached the disk.
    ana = await startBrowser();
    await ana.page.evaluate((text) => (localStorage.vault = text), old);
    await ana.page.reload();
    await ana.unlock(NEW_PASSWORD);
    await ana.tab('Identities');
    await ana.sees('Work');
    assert.equal(await ana.page.evaluate(() => localStorage.length), 0);
});
