import assert from 'node:assert/strict';
import { mkdtempSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { browsersForTests } from './browser.js';
import { tour } from './tour.js';

const browsers = await browsersForTests();
const GAPS_MS = [80, 450, 150, 300];

/**
 * Runs in the page. For each click, notes what it hit and whether the page changed, other than by
 * a button's dimming, before the click was over. Nothing else can run in that time.
 */
function watchClicks() {
    window.clicks = [];
    const watch = (event) => {
        const click = { hit: event.target.closest('[role]')?.ariaLabel, acted: false };
        window.clicks.push(click);
        const observer = new MutationObserver((changes) => {
            const isOver = event.eventPhase === Event.NONE;
            click.acted ||= !isOver && changes.some((one) => one.attributeName !== 'style');
        });
        observer.observe(document.body, {
            subtree: true,
            childList: true,
            attributes: true,
            characterData: true,
        });
        setTimeout(() => observer.disconnect());
    };
    addEventListener('click', watch, true);
}

/** Real input at `at`, stamped with the time that it is meant to have, however busy the machine. */
async function clicker(page) {
    const session = await page.context().newCDPSession(page);
    return async (at, time) => {
        const input = { ...at, button: 'left', clickCount: 1, timestamp: time / 1000 };
        await session.send('Input.dispatchMouseEvent', { ...input, type: 'mousePressed' });
        await session.send('Input.dispatchMouseEvent', { ...input, type: 'mouseReleased' });
    };
}

/** Makes `user` tap everything twice, and gives the list of what each pair of taps did. */
async function tapEverythingTwice(user) {
    const { page } = user;
    const click = await clicker(page);
    const pairs = [];
    await page.addInitScript(watchClicks);
    await page.evaluate(watchClicks);

    user.press = async (control) => {
        await control.click({ trial: true });
        const role = await control.getAttribute('role');
        const { x, y, width, height } = await control.boundingBox();
        const at = { x: x + width / 2, y: y + height / 2 };
        const gap = GAPS_MS[pairs.length % GAPS_MS.length];
        const start = Date.now();

        await page.evaluate(() => (window.clicks = []));
        await click(at, start);
        await page.evaluate(() => (window.inAHurry = true));
        await sleep(gap);
        await click({ x: at.x + 3, y: at.y - 2 }, start + gap);
        // A tick that was taken back is made again, as quickly.
        if (role === 'checkbox') await click(at, start + gap + 80);
        await page.evaluate(() => (window.inAHurry = false));
        const [first, second] = await page.evaluate(() => window.clicks);
        pairs.push({ role, first, second });
    };
    return pairs;
}

test('a second tap does nothing anywhere, except to take a tick back', async () => {
    const user = await browsers.newUser();
    await user.reaches('Welcome');
    const pairs = await tapEverythingTwice(user);
    const folder = mkdtempSync(join(browsers.folder, 'tour-'));
    await tour({ user, folder, tag: 'en', look: () => {} });

    const ticks = pairs.filter(({ role }) => role === 'checkbox');
    const others = pairs.filter(({ role }) => role !== 'checkbox');
    assert.deepEqual(
        others.filter(({ second }) => second?.acted),
        [],
    );
    assert.deepEqual(
        ticks.filter(({ first, second }) => !first.acted || !second.acted),
        [],
    );

    // The watch can see a press, and second taps did land on other controls.
    assert.ok(ticks.length > 2);
    assert.ok(others.filter(({ first }) => first.acted).length > 50);
    assert.ok(
        others.filter(({ first, second }) => second?.hit && second.hit !== first.hit).length > 10,
    );
});
