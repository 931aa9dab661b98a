import files from '../../device/files';
import share from '../../device/share';
import phone from './fakes';
import { AWKWARD_NAMES, coded, contents, makeItem, readAll } from './helpers';

const put = (area, slot, content = slot, name = 'a.dfx') =>
    makeItem(name, content, 'text/plain', area, slot);
const contentOf = async (area, slot) => readAll(await files.find(area, slot));

test.each(AWKWARD_NAMES)('a file called %s is found by its area and slot', async (name) => {
    const made = await put('outbox', 'e_1', 'ours', name);
    await put('received', 'e_1', 'theirs');
    expect(await files.find('outbox', 'e_1')).toEqual({ ...made, slot: 'e_1', mime: null });
    expect(await contentOf('received', 'e_1')).toBe('theirs');
});

test('found files can be renamed, shared by both libraries, saved and removed', async () => {
    await put('outbox', 'e_1', 'one', 'résumé.dfx');
    await put('outbox', 'e_2', 'two');
    const items = [
        await files.rename(await files.find('outbox', 'e_1'), 'résumé.dfx'),
        await files.rename(await files.find('outbox', 'e_2'), 'b.dfx'),
    ];
    const both = [
        ['résumé.dfx', 'one'],
        ['b.dfx', 'two'],
    ];
    await share.files([items[0]]);
    await share.files(items);
    await share.saveToFiles(items, files.remove);
    expect(phone.shared.map((sent) => contents(sent.files))).toEqual([[both[0]], both]);
    expect(contents(phone.saved())).toEqual(both);
    expect(await files.slots('outbox')).toEqual([]);
});

test('a file has the size that it has now', async () => {
    await put('outbox', 'e_1', 'whole');
    phone.placeAppFile(phone.appFiles()[0].path, 'cut');
    expect(await files.find('outbox', 'e_1')).toMatchObject({ size: 3 });
});

test('a folder that cannot be read is not called empty', async () => {
    await put('outbox', 'e_1');
    for (const look of [files.slots, files.find]) {
        phone.fail('list');
        await expect(look('outbox', 'e_1')).rejects.toMatchObject(coded('source_unreadable'));
    }
});

test('slots are listed in one call, with one path parsed', async () => {
    for (let count = 0; count < 50; count += 1) await put('received', `e_${count}`);
    Object.assign(phone, { pathsParsed: 0, calls: [] });
    expect(await files.slots('received')).toHaveLength(50);
    expect([phone.pathsParsed, phone.calls]).toEqual([1, ['list']]);
});

test('a move copies nothing, and leaves no slot behind', async () => {
    const moved = await files.move(await put('incoming', 'old'), 'received', 'new', '[b].dfx');
    expect(moved).toMatchObject({ slot: 'new', name: '[b].dfx', size: 3, mime: 'text/plain' });
    expect(await contentOf('received', 'new')).toBe('old');
    expect(await files.slots('incoming')).toEqual([]);
    expect(phone.calls).not.toContain('copy');
});

test.each(['create', 'move'])('a failed %s leaves a moved file where it was', async (call) => {
    const item = await put('received', 'old');
    phone.fail(call);
    await expect(files.move(item, 'received', 'new', 'b')).rejects.toMatchObject(
        coded('write_failed'),
    );
    expect([await files.slots('received'), await readAll(item)]).toEqual([['old'], 'old']);
});

test('a slot that a move left empty holds nothing, and can be filled or removed', async () => {
    const item = await put('received', 'old');
    phone.fail('delete');
    const moved = await files.move(item, 'received', 'new', 'b');
    expect(await files.find('received', 'old')).toBeNull();
    phone.fail('delete');
    await files.move(moved, 'received', 'old', 'b');
    await files.removeSlot('received', 'new');
    await files.removeSlot('received', 'new');
    expect(await files.slots('received')).toEqual(['old']);
});

test.each(['taken', '', '..', 'a/b'])('nothing is put in the slot %p', async (slot) => {
    const [item] = [await put('outbox', 'other'), await put('outbox', 'taken')];
    const before = phone.appFiles();
    const refusal = coded('write_failed');
    await expect(files.create('outbox', slot)).rejects.toMatchObject(refusal);
    await expect(files.move(item, 'outbox', slot, 'b')).rejects.toMatchObject(refusal);
    await expect(files.removeSlot('outbox', '')).rejects.toMatchObject(refusal);
    expect(phone.appFiles()).toEqual(before);
});

test("a file that is not the app's own is not moved", async () => {
    const item = { ...(await put('outbox', 'old')), owned: false };
    await expect(files.move(item, 'outbox', 'new', 'b')).rejects.toThrow();
    expect(await files.slots('outbox')).toEqual(['old']);
});

test('an emptied cache keeps the entries, and can be written again', async () => {
    const lost = await put('outbox', 'e_1');
    await put('entries', 'e_1', 'record');
    phone.emptyCache();
    expect([await files.slots('outbox'), await files.find('outbox', 'e_1')]).toEqual([[], null]);
    await files.removeSlot('outbox', 'e_1');
    await expect(files.move(lost, 'received', 'e_2', 'b')).rejects.toThrow();
    await files.move(await put('outbox', 'e_1'), 'received', 'e_3', 'b');
    expect(await files.slots('received')).toEqual(['e_3']);
    expect(await contentOf('entries', 'e_1')).toBe('record');
});
