/* global files, sample, holds, outcomeOf, save, put */
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { afterEach, test } from 'node:test';
import { withAdapters } from './adapters.js';
import { browsersForTests } from './browser.js';

const AREAS = ['outbox', 'received', 'entries'];

const browsers = await browsersForTests();
const user = await withAdapters(await browsers.newUser());
const { page } = user;

afterEach(() => page.evaluate((all) => Promise.all(all.map((area) => files.clear(area))), AREAS));

test('slots of one name in several areas are kept apart, and outlive a reload', async () => {
    await page.evaluate(
        (all) => Promise.all(all.map((area, seed) => put(area, 'e_1', sample(9, seed)))),
        AREAS,
    );
    await page.evaluate(() => put('outbox', 'unwanted', sample(0)));
    await page.reload();
    await withAdapters(user);
    const found = await page.evaluate(async (all) => {
        await files.removeSlot('outbox', 'unwanted');
        await files.removeSlot('outbox', 'unwanted');
        const check = async (area, seed) => [
            await files.slots(area),
            await holds(await files.find(area, 'e_1'), sample(9, seed)),
        ];
        return Promise.all(all.map(check));
    }, AREAS);
    assert.deepEqual(found, Array(3).fill([['e_1'], true]));
});

test('a found file can be moved, saved and removed', async () => {
    const starting = page.waitForEvent('download');
    await page.evaluate(async () => {
        await put('sealed', 'old', sample(3));
        const moved = await files.move(await files.find('sealed', 'old'), 'outbox', 'new', 'b.dfx');
        await save([moved]);
        await files.remove(moved);
    });
    const download = await starting;
    assert.equal(download.suggestedFilename(), 'b.dfx');
    assert.deepEqual([...(await readFile(await download.path()))], [0, 1, 2]);
    assert.deepEqual(await user.storedFiles(), []);
});

test('a slot that is taken or misnamed is refused, and both files stay', async () => {
    const outcomes = await page.evaluate(async () => {
        const taken = await put('outbox', 'taken', sample(5));
        const other = await put('outbox', 'other', sample(6, 1));
        const said = [];
        for (const slot of ['taken', 'a.b']) {
            said.push(await outcomeOf(files.create('outbox', slot)));
            said.push(await outcomeOf(files.move(other, 'outbox', slot, 'b')));
        }
        return [...said, await holds(taken, sample(5)), await holds(other, sample(6, 1))];
    });
    assert.deepEqual(outcomes, [...Array(4).fill('write_failed'), true, true]);
});

test('a file has the size that it has now, and one that cannot be read is not called gone', async () => {
    const size = await page.evaluate(async () => {
        await put('outbox', 'e_1', sample(9));
        const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('outbox');
        await (await (await folder.getFileHandle('e_1')).createWritable()).close();
        return (await files.find('outbox', 'e_1')).size;
    });
    assert.equal(size, 0);

    const [worker] = page.workers();
    await worker.evaluate(() => {
        const { prototype } = FileSystemFileHandle;
        const { getFile } = prototype;
        prototype.getFile = async function failingOnce() {
            prototype.getFile = getFile;
            throw new DOMException('', 'NotReadableError');
        };
    });
    const outcome = await page.evaluate(() => outcomeOf(files.find('outbox', 'e_1')));
    assert.equal(outcome, 'source_unreadable');
});

test('everything works after the folders were removed under the page', async () => {
    const outcomes = await page.evaluate(async () => {
        await files.move(await put('outbox', 'e_1', sample(9)), 'received', 'e_1', 'a');
        await put('outbox', 'e_1', sample(9));
        const root = await navigator.storage.getDirectory();
        const empty = async () => {
            for (const name of await Array.fromAsync(root.keys())) {
                await root.removeEntry(name, { recursive: true });
            }
        };
        await empty();
        const gone = [await files.slots('outbox'), await files.find('received', 'e_1')];
        await empty();
        await files.removeSlot('received', 'e_1');
        await empty();
        const moved = await files.move(await put('outbox', 'e_1', sample(4)), 'received', 'e', 'a');
        return [...gone, await holds(moved, sample(4))];
    });
    assert.deepEqual(outcomes, [[], null, true]);
});

test('the page makes no handle to a stored file, since collecting thousands would freeze it', async () => {
    const { page: tab } = await withAdapters(await browsers.newUser());
    const seen = await tab.evaluate(async () => {
        delete FileSystemDirectoryHandle.prototype.getFileHandle;
        delete FileSystemDirectoryHandle.prototype.keys;
        await files.move(await put('outbox', 'e_1', sample(9)), 'received', 'e_2', 'a');
        const { size } = await files.find('received', 'e_2');
        return [size, await files.slots('received')];
    });
    assert.deepEqual(seen, [9, ['e_2']]);
});
