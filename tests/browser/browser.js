import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, afterEach } from 'node:test';
import { chromium } from 'playwright-core';
import { findChromium } from '../../scripts/chromium.js';
import { serve } from '../../scripts/serve.js';
import { User } from './user.js';

const PATIENCE_MS = 30_000;

/**
 * Serves the built app and opens it in separate browser profiles. `problems` collects page errors
 * and requests to any other origin.
 */
export async function openBrowsers() {
    const site = await serve(0, process.env.WEB_FOLDER);
    const folder = await mkdtemp(join(tmpdir(), 'dfx-browser-'));
    const contexts = [];
    const problems = [];

    async function openPage(profile, { args = [], ...options } = {}) {
        const context = await chromium.launchPersistentContext(profile, {
            executablePath: findChromium(),
            args: ['--disable-gpu', '--disable-quic', ...args],
            viewport: { width: 390, height: 844 },
            locale: 'en-US',
            reducedMotion: 'reduce',
            permissions: ['clipboard-read', 'clipboard-write'],
            ...options,
        });
        contexts.push(context);
        context.setDefaultTimeout(PATIENCE_MS);
        context.on('weberror', (error) => problems.push(error.error().stack));
        context.on('console', (message) => {
            if (/Content Security Policy/.test(message.text())) problems.push(message.text());
        });
        context.on('request', (request) => {
            const address = request.url().replace(/^blob:/, '');
            if (!address.startsWith(site.url) && !address.startsWith('data:'))
                problems.push(address);
        });
        const [page] = context.pages();
        await page.goto(site.url);
        return page;
    }

    async function newUser(options) {
        const profile = await mkdtemp(join(folder, 'profile-'));
        return new User(await openPage(profile, options), profile);
    }

    /** Kills a user's browser, and resolves to the same user in a new one. */
    async function relaunch(user) {
        await user.killBrowser();
        return new User(await openPage(user.profile), user.profile);
    }

    async function close() {
        await Promise.all(contexts.map((context) => context.close()));
        site.close();
        await rm(folder, { recursive: true, force: true });
    }

    return { newUser, relaunch, folder, problems, close };
}

/** Browsers for one test file, which must end with no page error and no foreign request. */
export async function browsersForTests() {
    const browsers = await openBrowsers();
    afterEach(() => assert.deepEqual(browsers.problems.splice(0), []));
    after(browsers.close);
    return browsers;
}
