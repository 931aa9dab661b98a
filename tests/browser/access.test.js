/**
 * Labels, contrast, target sizes, overflow and errors in view, on every screen. THOROUGH=1 covers
 * every language; SCREENSHOTS=<folder> keeps a picture of each screen.
 */
import assert from 'node:assert/strict';
import { mkdtempSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import axe from 'axe-core';
import { browsersForTests } from './browser.js';
import { tour } from './tour.js';
import { PASSWORD, eventually } from './user.js';

const browsers = await browsersForTests();
const NARROW = { width: 320, height: 568 };
const MORE_LANGUAGES = ['de', 'es', 'fr', 'ja', 'pl', 'pt', 'tr', 'zh-Hans'];

const TOURS = [
    { tag: 'en', light: true, viewport: { width: 390, height: 844 } },
    { tag: 'uk', viewport: NARROW },
    ...(process.env.THOROUGH
        ? [
              { tag: 'en', viewport: { width: 820, height: 1180 } },
              { tag: 'de', viewport: { width: 390, height: 844 } },
              { tag: 'uk', light: true, viewport: { width: 820, height: 1180 } },
              ...MORE_LANGUAGES.map((tag, index) => ({
                  tag,
                  light: index % 2 === 0,
                  viewport: NARROW,
              })),
          ]
        : []),
];

/** Runs in the page. */
async function faultsOnScreen() {
    const { violations } = await window.axe.run({
        runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
    });
    const faults = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
    );
    const controls = document.querySelectorAll(
        'input, textarea, [role=button], [role=tab], [role=switch], [role=checkbox], [role=radio]',
    );
    for (const control of controls) {
        const { width, height, right } = control.getBoundingClientRect();
        const scrollsSideways = control.closest('[data-testid=chosen]');
        if (width && Math.min(width, height) < 44) faults.push(`small: ${control.ariaLabel}`);
        if (right > innerWidth + 1 && !scrollsSideways)
            faults.push(`cut off: ${control.ariaLabel}`);
    }
    const top = document.querySelector('[aria-modal=true]') ?? document;
    const shown = (role) =>
        [...top.querySelectorAll(`[role=${role}]`)].filter(
            (one) => one.checkVisibility() && !one.closest('[aria-hidden=true]'),
        );
    for (const heading of shown('heading')) {
        const isTooWide =
            heading.scrollWidth > heading.clientWidth + 1 ||
            heading.getBoundingClientRect().right > innerWidth;
        if (isTooWide) faults.push(`runs off: ${heading.textContent}`);
    }
    for (const alert of shown('alert')) {
        const { left, y, bottom } = alert.getBoundingClientRect();
        const shows = (at) => alert.contains(document.elementFromPoint(left + 2, at));
        if (!shows(y + 2) || !shows(bottom - 2)) faults.push(`out of view: ${alert.textContent}`);
    }
    const blue = shown('button').filter((button) => button.matches('.bg-action, .bg-glow'));
    if (blue.length > 1) faults.push(`blue buttons: ${blue.map((one) => one.ariaLabel)}`);
    if (document.body.innerText.includes('[missing')) faults.push('missing words');
    return faults;
}

for (const { tag, light, viewport } of TOURS) {
    const title = `${tag}_${light ? 'light' : 'dark'}_${viewport.width}`;
    test(`every screen is accessible: ${title}`, async () => {
        const user = await browsers.newUser({ locale: tag, viewport });
        await user.page.addInitScript(axe.source);
        await user.page.evaluate(axe.source);
        const faults = [];
        let count = 0;

        async function look(name) {
            // A pressed button fades back in.
            await user.page.waitForTimeout(300);
            faults.push(
                ...(await user.page.evaluate(faultsOnScreen)).map((one) => `${name}: ${one}`),
            );
            if (!process.env.SCREENSHOTS) return;
            const number = `${++count}`.padStart(2, '0');
            await user.page.screenshot({
                path: join(process.env.SCREENSHOTS, title, `${number}_${name}.png`),
            });
        }

        await tour({ user, folder: mkdtempSync(join(browsers.folder, 'tour-')), tag, light, look });
        assert.deepEqual(faults, []);
    });
}

test('the keyboard reaches controls in reading order, and works them', async () => {
    const user = await browsers.newUser();
    const { keyboard } = user.page;
    const focused = () => user.page.evaluate(() => document.activeElement.ariaLabel.split(', ')[0]);

    async function tabThrough(count) {
        const labels = [];
        while (labels.length < count) {
            await keyboard.press('Tab');
            labels.push(await focused());
        }
        return labels;
    }

    await user.reaches('Welcome');
    assert.deepEqual(await tabThrough(5), [
        'Password',
        'Show password',
        'Confirm password',
        'Show password',
        'Set password',
    ]);
    await user.type('Password', PASSWORD);
    await keyboard.press('Enter');
    await keyboard.type(PASSWORD);
    await keyboard.press('Enter');
    await user.createIdentity('Ana');

    await user.tab('Encrypt');
    await user.find('button', 'Lock').focus();
    assert.deepEqual(await tabThrough(8), [
        'Settings',
        'Encrypt',
        'Decrypt',
        'Contacts',
        'Identities',
        'Files',
        'Photos/Videos',
        'Text',
    ]);
    await user.tap('Settings');
    await user.find('button', 'Back').focus();
    assert.equal((await tabThrough(4)).at(-1), 'Dark theme');
    await keyboard.press('Enter');
    await user.page.getByRole('switch', { checked: false }).waitFor();
    await keyboard.press('Space');
    await user.page.getByRole('switch', { checked: true }).waitFor();
});

test('an error comes into view in the little room that a keyboard leaves', async () => {
    const user = await browsers.newUser({ viewport: { ...NARROW, height: 320 } });
    await user.page.evaluate(axe.source);
    await user.setUp('Ana');
    await user.tap('Settings');
    await user.tap('Change password');
    await user.type('New password', 'another long password');
    await user.type('Current password', PASSWORD);
    await user.tap('Change password');
    await user.sees('The passwords do not match.');
    await eventually(async () => {
        const faults = await user.page.evaluate(faultsOnScreen);
        assert.deepEqual(
            faults.filter((fault) => fault.startsWith('out of view')),
            [],
        );
    }, 20);
});
