/** Where things stand on the smallest phone and on a tablet. The tests run in order. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCore } from '../../core/index.js';
import grounds from '../../theme/person_colors.js';
import { browsersForTests } from './browser.js';
import { containerFor } from './containers.js';
import { catalog, picture } from './samples.js';
import { eventually, file } from './user.js';

const browsers = await browsersForTests();
const ana = await browsers.newUser({ viewport: { width: 320, height: 568 } });
const { page } = ana;
await ana.setUp('Ana');

const boxesOf = (parts) =>
    parts.evaluateAll((all) => all.map((one) => one.getBoundingClientRect().toJSON()));

test('Home’s tabs keep the margin, and a card’s title is not broken', async () => {
    await ana.tab('Encrypt');
    const tabs = await boxesOf(page.getByRole('tab'));
    assert.deepEqual([tabs[0].left, tabs[3].right, tabs[3].top].map(Math.round), [
        16,
        304,
        Math.round(tabs[0].top),
    ]);
    const lines = await ana.text('Photos/Videos').evaluate((title) => {
        const range = new Range();
        range.selectNodeContents(title);
        return range.getClientRects().length;
    });
    assert.equal(lines, 1);
});

test('a card’s QR code has a caption under it', async () => {
    await ana.tab('Identities');
    await ana.tap('Ana');
    const code = await ana.find('img', 'QR code of the contact card').boundingBox();
    const caption = await ana
        .text('The other person scans this code with “Import card”.')
        .boundingBox();
    const gap = caption.y - (code.y + code.height);
    assert.ok(gap >= 0 && gap < 32, `${gap}`);
    await ana.tap('Back');
});

test('a person’s initial stands on the colour of their fingerprint', async () => {
    const core = createCore();
    for (const [name, initial, index] of [
        ['“émile”', 'É', 2],
        ['богдан', 'Б', 5],
    ]) {
        let keys;
        do keys = core.generateKeys();
        while (Buffer.from(keys.fingerprint, 'hex')[0] % grounds.length !== index);
        await ana.addContact(core.encodeCard({ name, ...keys }));

        const avatar = ana.find('button', new RegExp(`^${name}`)).locator('[data-initial]');
        const drawn = await avatar.evaluate((letter) => [
            getComputedStyle(letter, '::before').content,
            getComputedStyle(letter.parentElement).backgroundColor,
        ]);
        const rgb = Buffer.from(grounds[index].slice(1), 'hex').join(', ');
        assert.deepEqual(drawn, [`"${initial}"`, `rgb(${rgb})`]);
    }
});

const EXITS = ['Save to Files', 'Save to Photos', 'Share', 'Discard'];
const exitNamed = (name) => ana.find('button', new RegExp(`^${name}( \\(|$)`));

/** Runs in the page: the space beside a button's centred words. */
function marginOf(button) {
    const range = new Range();
    range.selectNodeContents(button.firstElementChild);
    return range.getBoundingClientRect().left - button.getBoundingClientRect().left;
}

test('Decrypted’s four buttons take under a fifth of the screen, and their words keep off the edges', async () => {
    for (const names of [['1.jpg'], ['1.jpg', '2.jpg', '3.jpg']]) {
        await ana.decrypt(await ana.send(names.map(picture), 'Ana'));
        for (const width of [390, 320]) {
            await page.setViewportSize({ width, height: 568 });
            for (const name of EXITS) {
                await eventually(async () => {
                    const { y } = await exitNamed(name).boundingBox();
                    assert.ok(568 - y < 568 / 5, name);
                    assert.ok(
                        (await exitNamed(name).evaluate(marginOf)) >= 6,
                        `${name} at ${width}`,
                    );
                }, 20);
            }
        }
        await ana.tap('Discard');
    }
});

/** Runs in the page: the lines of a button's words, as they are drawn. */
function linesOf({ firstElementChild: { firstChild: words } }) {
    const lines = Map.groupBy([...words.data], (_, at) => {
        const range = new Range();
        range.setStart(words, at);
        range.setEnd(words, at + 1);
        return range.getClientRects()[0].top;
    });
    return [...lines.values()].map((letters) => letters.join('').trim());
}

test('with counts, in every language, those words take two lines at most, and none is broken', async () => {
    const photos = Array.from({ length: 100 }, (_, at) => [`${at}.jpg`, 'not a picture']);
    const container = await containerFor(await ana.card('Ana'), Object.fromEntries(photos));
    const faults = [];
    let w = catalog('en');

    for (const tag of ['de', 'es', 'fr', 'ja', 'pl', 'pt', 'tr', 'uk', 'zh-Hans', 'en']) {
        await ana.tap(w.settings.title);
        await ana.choose(w.settings.language, catalog(tag).name);
        w = catalog(tag);
        const { back, saveToFiles, saveToPhotos, share, discard } = w.common;
        await ana.tap(back);
        await ana.tab(w.tabs.decrypt);
        await ana.pick(w.decrypt.files, [container]);
        await ana.tick(w.photos.selectAll);
        for (const words of [saveToFiles, saveToPhotos, share, discard]) {
            const button = ana.find('button', new RegExp(`^${words}`));
            if (words !== discard) assert.match(await button.innerText(), /100/);
            const [first, second, third] = await button.evaluate(linesOf);
            // Japanese and Chinese have no spaces, and break at a quotation mark.
            const breaksWell =
                words.startsWith(`${first} `) || /」\n|\n“/.test(`${first}\n${second}`);
            const isInside = (await button.evaluate(marginOf)) >= 2;
            if (third || (second && !breaksWell) || !isInside) faults.push([first, second, third]);
        }
        await ana.tap(discard);
    }
    assert.deepEqual(faults, []);
});

test('files stand in one column on a phone, and in two on a tablet', async () => {
    await ana.decrypt(
        await ana.send(
            [...'abc'].map((name) => file(`${name}.pdf`, name)),
            'Ana',
        ),
    );
    await page.getByTestId('opened').first().waitFor();
    const columns = async () =>
        new Set((await boxesOf(page.getByTestId('opened'))).map(({ left }) => left)).size;
    assert.equal(await columns(), 1);
    await page.setViewportSize({ width: 820, height: 1180 });
    await eventually(async () => assert.equal(await columns(), 2));
});
