import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CodedError } from '../../core/index.js';
import { addFile } from './memory_device.js';
import { PASSWORD, identityOf, person, refuses, settle } from './world.js';

// A zone whose midnight is far from UTC's, and whose 14 March 2027 has 23 hours.
process.env.TZ = 'America/Los_Angeles';

const EVERYTHING = { albumId: null, type: 'all' };
const at = (day, hour = 12, minute = 0) => new Date(2027, 2, day, hour, minute).getTime();
const midnight = (day) => at(day, 0);

const many = (count, time, prefix = 'a') =>
    Array.from({ length: count }, (_, index) => ({ id: `${prefix}${index}`, time }));

/** An app whose library holds `assets`, newest first, with a listing open on them. */
async function browsing(assets, filter = EVERYTHING) {
    const app = await person();
    const calls = { page: 0, toItems: 0 };
    const hooks = { beforePage() {}, beforeItems() {} };
    Object.assign(app.device.photos, {
        async page({ albumId, type, offset, limit }) {
            await hooks.beforePage(++calls.page);
            return assets
                .filter((asset) => type === 'all' || asset.type === type)
                .filter((asset) => !albumId || asset.albumId === albumId)
                .slice(offset, offset + limit);
        },
        async toItems({ id, live, problem }) {
            await hooks.beforeItems(++calls.toItems);
            const still = { name: id, size: 1, uri: id, key: id, assetId: id, problem };
            return live ? [still, { ...still, name: `${id}.MOV`, key: `${id}#` }] : [still];
        },
        assetIdOf: ({ assetId }) => assetId ?? null,
        onChange: (listener) => (hooks.change = listener),
    });
    const listing = app.library.list(filter);
    return {
        ...app,
        calls,
        hooks,
        listing,
        open: () => (listing.follow(), settle()),
        days: () =>
            listing.store
                .getState()
                .days.map(({ start, assets: { length }, isWhole }) => [start, length, isWhole]),
        ticked: () => [...app.library.ticks.getState().numbers.keys()],
        selected: () => app.selection.store.getState().inputs.map(({ name }) => name),
    };
}

/** Holds the `nth` call of a hook until the function that this returns is called. */
function hold(hooks, name, nth) {
    let release;
    const released = new Promise((resolve) => (release = resolve));
    hooks[name] = (count) => count === nth && released;
    return release;
}

test('days are local, also when the clocks change', async () => {
    const times = [at(15, 0), at(14, 23, 59), at(14, 0), at(13, 23, 59), null];
    const app = await browsing(times.map((time, id) => ({ id, time })));
    await app.open();
    assert.deepEqual(app.days(), [
        [midnight(15), 1, true],
        [midnight(14), 2, true],
        [midnight(13), 1, true],
        [null, 1, true],
    ]);
});

test('a large library is read only as far as it is looked at, in whole days', async () => {
    const assets = Array.from({ length: 20_000 }, (_, id) => ({
        id,
        time: at(20 - Math.floor(id / 50)),
    }));
    const app = await browsing(assets);
    await app.open();
    assert.deepEqual(app.days(), [
        [midnight(20), 50, true],
        [midnight(19), 50, true],
    ]);
    await app.listing.more();
    assert.deepEqual([app.calls.page, app.days().at(-1)], [2, [midnight(17), 50, true]]);
});

test('select-all waits for the rest of a day, and Continue for select-all', async () => {
    const app = await browsing([...many(5000, at(9)), ...many(5000, at(8), 'b')]);
    const release = hold(app.hooks, 'beforePage', 2);
    await app.open();
    assert.deepEqual(app.days(), [[midnight(9), 120, false]]);
    app.library.toggleDay(app.listing, midnight(9));
    const confirmed = app.library.confirm();
    release();
    await confirmed;
    assert.deepEqual(
        app.selected(),
        many(5000)
            .map(({ id }) => id)
            .reverse(),
    );
    assert.deepEqual(app.calls, { page: 13, toItems: 5000 });
});

test('select-all keeps to the filter and the album, fills a part and then empties it', async () => {
    const assets = many(600, at(9)).map((asset, index) => ({
        ...asset,
        type: index % 2 ? 'video' : 'photo',
        albumId: index < 500 ? 'trip' : 'home',
    }));
    const app = await browsing(assets, { albumId: 'trip', type: 'video' });
    await app.open();
    [assets[0], assets[3]].forEach(app.library.toggle);
    await app.library.toggleDay(app.listing, midnight(9));
    assert.deepEqual(app.ticked().slice(0, 4), ['a0', 'a3', 'a499', 'a497']);
    assert.deepEqual([app.ticked().length, app.ticked().at(-1)], [251, 'a1']);
    await app.library.toggleDay(app.listing, midnight(9));
    assert.deepEqual(app.ticked(), ['a0']);
});

test('a day goes oldest first, and single ticks in the order of the taps', async () => {
    const assets = [
        { id: 'evening', time: at(9, 20) },
        { id: 'noon', time: at(9, 12), live: true },
        { id: 'morning', time: at(9, 8) },
        { id: 'late', time: at(8, 23) },
        { id: 'middle', time: at(8, 12) },
        { id: 'early', time: at(8, 6) },
    ];
    const app = await browsing(assets);
    await app.open();
    [assets[4], assets[3]].forEach(app.library.toggle);
    await app.library.toggleDay(app.listing, midnight(9));
    app.library.toggle(assets[5]);
    await app.library.confirm();
    assert.deepEqual(app.selected(), [
        'middle',
        'late',
        'morning',
        'noon',
        'noon.MOV',
        'evening',
        'early',
    ]);
    assert.equal(app.listing.store.getState().days[0].assets[0].id, 'evening');
});

test('a day that cannot be read to its end is not ticked in part', async () => {
    const app = await browsing(many(300, at(9)));
    app.hooks.beforePage = (count) => {
        if (count === 2 || count === 3) throw new CodedError('photos_failed');
    };
    await app.open();
    await refuses(() => app.library.toggleDay(app.listing, midnight(9)), 'photos_failed');
    assert.deepEqual(app.ticked(), []);
    await app.library.toggleDay(app.listing, midnight(9));
    assert.deepEqual([app.ticked().length, app.listing.store.getState().error], [300, null]);
});

test('a photo taken while paging is listed once, and the list never shrinks to reload', async () => {
    const assets = many(300, at(9));
    const app = await browsing(assets);
    const release = hold(app.hooks, 'beforePage', 2);
    await app.open();
    assets.unshift({ id: 'new', time: at(10) });
    release();
    await settle();
    assert.deepEqual(app.days(), [[midnight(9), 300, true]]);

    const shown = [];
    app.listing.store.subscribe(() => shown.push(app.days().map(([, count]) => count)));
    await app.hooks.change();
    assert.deepEqual(shown, [[1, 300]]);
});

test('ticks and their filter outlive a lock, but not Discard or an erased vault', async () => {
    const filter = { albumId: null, type: 'video' };
    const app = await browsing([], filter);
    const state = () => [app.ticked(), app.library.isUnfinished(), app.library.firstFilter()];
    app.library.toggle({ id: 'a' });
    app.session.lock();
    await app.passwords.unlock(PASSWORD);
    assert.deepEqual(state(), [['a'], true, filter]);
    app.library.setAside();
    assert.deepEqual(state(), [['a'], false, EVERYTHING]);
    app.library.discard();
    assert.deepEqual(app.ticked(), []);
    app.library.list(filter);
    app.library.toggle({ id: 'a' });
    app.session.lock();
    await app.vault.erase();
    assert.deepEqual(state(), [[], false, EVERYTHING]);
});

test("the selection's photos are ticked, and Continue adds and takes out", async () => {
    const [live, plain, far, later] = [
        { id: 'live', live: true },
        { id: 'plain' },
        { id: 'far', problem: 'in_cloud' },
        { id: 'later' },
    ];
    const app = await browsing([]);
    [live, plain, far].forEach(app.library.toggle);
    await app.library.confirm();
    await app.selection.add([addFile(app.disk, 'a.txt', 'text')]);
    assert.deepEqual(app.selected(), ['live', 'live.MOV', 'plain', 'far', 'a.txt']);
    assert.deepEqual([app.ticked(), app.library.isUnfinished()], [['live', 'plain'], false]);

    app.library.toggle(plain);
    app.library.discard();
    [live, later, { id: 'far' }].forEach(app.library.toggle);
    assert.deepEqual([app.ticked(), app.selected().length], [['plain', 'later', 'far'], 5]);
    await app.library.confirm();
    assert.deepEqual(app.selected(), ['plain', 'far', 'a.txt', 'later']);
    assert.deepEqual(app.ticked(), ['plain', 'far', 'later']);
    assert.deepEqual(
        app.selection.store.getState().inputs.map(({ item }) => item.fromLibrary),
        [true, true, undefined, true],
    );
    await app.selection.discard();
    assert.deepEqual(app.ticked(), []);
});

test('swapping the only photo keeps the recipients', async () => {
    const app = await browsing([]);
    const { fingerprint } = identityOf(app);
    app.library.toggle({ id: 'a' });
    await app.library.confirm();
    app.selection.audience.toggle(fingerprint);
    [{ id: 'a' }, { id: 'b' }].forEach(app.library.toggle);
    await app.library.confirm();
    assert.deepEqual(
        [app.selected(), app.selection.store.getState().audience.chosen],
        [['b'], [fingerprint]],
    );
});

test('while Continue works the ticks hold still, and Discard stops it', async () => {
    const assets = many(100, at(9));
    const app = await browsing(assets);
    assets.forEach(app.library.toggle);
    const release = hold(app.hooks, 'beforeItems', 1);
    const confirmed = app.library.confirm();
    await settle();
    app.library.toggle(assets[0]);
    assert.deepEqual(app.library.store.getState().preparing, { count: 0, total: 100 });
    assert.equal(app.ticked().length, 100);
    app.library.discard();
    release();
    await refuses(() => confirmed, 'cancelled');
    assert.deepEqual([app.selected(), app.calls.toItems], [[], 16]);
    assert.equal(app.library.store.getState().preparing, null);
});

test('Discard also drops a select-all that is still waiting', async () => {
    const app = await browsing(many(300, at(9)));
    const release = hold(app.hooks, 'beforePage', 2);
    await app.open();
    const ticking = app.library.toggleDay(app.listing, midnight(9));
    app.library.discard();
    release();
    await refuses(() => ticking, 'cancelled');
    assert.deepEqual(app.ticked(), []);
});

test('a Continue that was waiting when the ticks were discarded takes no later ticks', async () => {
    const app = await browsing(many(300, at(9)));
    const release = hold(app.hooks, 'beforePage', 2);
    await app.open();
    const waiting = [app.library.toggleDay(app.listing, midnight(9)), app.library.confirm()];
    app.library.discard();
    app.library.toggle({ id: 'later' });
    release();
    await Promise.all(waiting.map((task) => refuses(() => task, 'cancelled')));
    assert.deepEqual([app.ticked(), app.selected(), app.calls.toItems], [['later'], [], 0]);
});

test('select-all takes the day that was tapped, under its filter also after a change', async () => {
    const assets = [9, 8].flatMap((day) =>
        ['trip', 'home'].map((albumId) => ({ id: `${albumId} ${day}`, albumId, time: at(day) })),
    );
    const app = await browsing(assets, { albumId: 'trip', type: 'all' });
    await app.open();
    await app.hooks.change();
    await app.library.toggleDay(app.listing, midnight(8));
    assert.deepEqual(app.ticked(), ['trip 8']);
});

test('a photo of the selection that is unticked and ticked again stays in it', async () => {
    const app = await browsing([]);
    many(2).forEach(app.library.toggle);
    await app.library.confirm();
    [{ id: 'a0' }, { id: 'a0' }].forEach(app.library.toggle);
    await app.library.confirm();
    assert.deepEqual(app.selected(), ['a0', 'a1']);
});

test('the ticks follow a photo that enters or leaves the selection by another way', async () => {
    const app = await browsing([]);
    const [photo, other] = many(2);
    const pickAsFile = async (asset) => app.selection.add(await app.device.photos.toItems(asset));
    [photo, other].forEach(app.library.toggle);
    await pickAsFile(photo);
    app.library.toggle(photo);
    assert.deepEqual(app.ticked(), ['a1']);

    await app.selection.discard();
    await pickAsFile(photo);
    await app.library.confirm();
    assert.deepEqual(app.selected(), ['a0', 'a1']);
});

test('new ticks wait out a run, and outlast the selection that it was for', async () => {
    const app = await browsing([]);
    app.library.toggle({ id: 'first' });
    await app.library.confirm();
    app.selection.audience.toggle(identityOf(app).fingerprint);
    let release;
    const released = new Promise((resolve) => (release = resolve));
    app.device.intercept = (_, perform) => released.then(perform);
    const running = app.encrypting.start();
    await settle();

    app.library.toggle({ id: 'later' });
    await refuses(app.library.confirm, 'cancelled');
    assert.deepEqual(app.selected(), ['first']);
    assert.equal(app.library.store.getState().preparing, null);
    release();
    await running;
    await app.selection.discard();
    assert.deepEqual(app.ticked(), ['later']);
});

test('photos that are still being prepared do not join a selection that has taken the grid’s place', async () => {
    const app = await browsing([]);
    app.library.toggle({ id: 'private' });
    app.hooks.beforeItems = async () => {
        await app.selection.add([addFile(app.disk, 'for my doctor.pdf', 'pdf')]);
        app.library.setAside();
    };
    await refuses(app.library.confirm, 'cancelled');
    assert.deepEqual([app.selected(), app.ticked()], [['for my doctor.pdf'], ['private']]);
});
