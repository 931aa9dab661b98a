/** What can be read on the smallest phone. The tests run in order. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { correspondent } from '../services/texts.js';
import { browsersForTests } from './browser.js';
import { LONG_NAME } from './tour/people.js';

const browsers = await browsersForTests();
const ali = await (await browsers.newUser({ viewport: { width: 320, height: 568 } })).setUp('علی');
const { page } = ali;

/** The words of an element's text as they are drawn, from left to right. */
const drawnWords = (element) =>
    element.evaluate(({ firstChild: node }) =>
        [...node.data.matchAll(/[\p{L}\p{N}]+/gu)]
            .map(({ 0: word, index }) => {
                const range = new Range();
                range.setStart(node, index);
                range.setEnd(node, index + word.length);
                return [word, range.getBoundingClientRect().left];
            })
            .sort((a, b) => a[1] - b[1])
            .map(([word]) => word),
    );

test('a Persian name does not reverse the fingerprint beside it', async () => {
    await ali.tab('Identities');
    await ali.tap('علی');
    const groups = (await ali.fingerprint()).split(/\s/).slice(0, 2);
    await ali.tap('Back');
    await ali.tab('Encrypt');
    await ali.tap('Text');
    await ali.type('Message', 'hello');
    await ali.tap('Continue');
    const row = page.getByText(new RegExp(`علی.* · ${groups.join(' ')}`));
    assert.deepEqual(await drawnWords(row), ['علی', ...groups]);
    await ali.tap('Back');
    await ali.tap('Back');
});

test('a dialog shows that it scrolls, until its end is in view', async () => {
    const arrow = page.getByTestId('more-below');
    await ali.tap('Settings');
    await ali.tap('Language');
    await arrow.waitFor();
    await page.getByRole('radio').last().scrollIntoViewIfNeeded();
    await arrow.waitFor({ state: 'detached' });
    await ali.tap('Cancel');
    await ali.tap('Auto-lock');
    await ali.find('radio', '15 min').waitFor();
    assert.equal(await arrow.count(), 0);
    await ali.tap('Cancel');
    await ali.tap('Back');
});

test('a long title shows two lines, and nothing of a third', async () => {
    await ali.tab('Contacts');
    await ali.pasteCard(correspondent(LONG_NAME).card);
    await ali.tap('Add contact');
    const lines = await ali.find('heading', LONG_NAME).evaluate((title) => {
        const range = new Range();
        range.selectNodeContents(title);
        const tops = new Set([...range.getClientRects()].map(({ top }) => top));
        const { bottom } = title.getBoundingClientRect();
        return [tops.size, [...tops].filter((top) => top < bottom - 1).length];
    });
    assert.deepEqual(lines, [3, 2]);
});
