import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStore } from 'zustand/vanilla';
import { createMeter } from '../../services/files/progress.js';

const MB = 1_000_000;

function tracking(t, sizes) {
    t.mock.timers.enable({ apis: ['Date'] });
    const store = createStore(() => ({}));
    const items = sizes.map((size, at) => ({ name: `${at}`, size }));
    const meter = createMeter(store);
    meter.expect(items);
    return { items, meter, shown: store.getState };
}

test('progress goes by bytes, takes an item’s true size, and goes back for one that is read again', (t) => {
    const { items, meter, shown } = tracking(t, [100, null]);
    const after = (step) => {
        t.mock.timers.tick(100);
        step();
        const { name, position, count, doneBytes, totalBytes } = shown();
        return [name, position, count, doneBytes, totalBytes];
    };
    meter.finish();
    meter.begin(items[1], 300);
    assert.deepEqual(
        after(() => meter.advance(100)),
        ['1', 2, 2, 200, 400],
    );
    assert.deepEqual(
        after(() => meter.begin(items[0])),
        ['0', 1, 2, 0, 400],
    );
});

test('the time left follows the rate so far, and is not guessed in the first second', (t) => {
    const { meter, shown } = tracking(t, [100 * MB]);
    const secondsLeftAfter = (ms, doneBytes) => {
        t.mock.timers.tick(ms);
        meter.advance(doneBytes);
        return shown().secondsLeft;
    };
    assert.deepEqual([secondsLeftAfter(500, 5 * MB), secondsLeftAfter(1500, 20 * MB)], [null, 8]);
});
