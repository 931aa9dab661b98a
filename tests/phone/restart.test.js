import files from '../../device/files';
import phone from './fakes';
import { AWKWARD_NAMES, coded, itemsIn, makeItem, readAll } from './helpers';

/** The adapters of a new process on the same disk. */
function restarted() {
    phone.relaunch();
    jest.resetModules();
    return {
        files: require('../../device/files').default,
        picker: require('../../device/files/picker').default,
        share: require('../../device/share').default,
    };
}

const sealed = (name, content = name) => makeItem(name, content, null, 'sealed');
const namesIn = async (area) => (await itemsIn(area)).map(({ name }) => name);

test('the next launch lists the items of an area as they were', async () => {
    const made = [];
    for (const name of AWKWARD_NAMES) made.push(await sealed(name));
    await makeItem('elsewhere', 'x', null, 'record');
    expect(new Set(made.map(({ slot }) => slot)).size).toBe(made.length);
    expect(await itemsIn('sealed', restarted().files)).toEqual(made);
});

test('a listed item can be read, renamed, shared and removed, and keeps its slot', async () => {
    const { slot } = await sealed('a.dfx', 'content');
    const app = restarted();
    const [listed] = await itemsIn('sealed', app.files);
    const renamed = await app.files.rename(listed, 'b.dfx');
    expect(renamed).toMatchObject({ slot, name: 'b.dfx' });
    expect(await readAll(renamed)).toBe('content');
    await app.share.files([renamed]);
    expect(phone.shared[0].files).toMatchObject([{ name: 'b.dfx' }]);
    await app.files.remove((await itemsIn('sealed', app.files))[0]);
    expect(phone.appFiles()).toEqual([]);
});

test('a slot that a kill left empty is not listed', async () => {
    phone.fail('create', { skip: 1 });
    phone.fail('delete');
    await expect(files.create('sealed')).rejects.toMatchObject(coded('write_failed'));
    expect(await itemsIn('sealed')).toEqual([]);
});

test('a cache that the system emptied lists nothing, and can be written again', async () => {
    await sealed('a');
    phone.emptyCache();
    expect(await itemsIn('sealed')).toEqual([]);
    await files.clear('sealed');
    await sealed('b');
    expect(await namesIn('sealed')).toEqual(['b']);
});
