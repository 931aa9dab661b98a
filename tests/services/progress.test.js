import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createProgress } from '../../services/files/progress.js';

const MB = 1_000_000;

function tracking(t, sizes) {
    t.mock.timers.enable({ apis: ['Date'] });
    const { store, track } = createProgress();
    const inputs = sizes.map((size, id) => ({ id, name: `${id}`, item: { size } }));
    return { inputs, meter: track(inputs), shown: store.getState };
}

test('progress goes by bytes, without what failed, and back when a container starts again', (t) => {
    const { inputs, meter, shown } = tracking(t, [100, 5000, 300]);
    const after = (step) => {
        t.mock.timers.tick(100);
        step();
        const { name, position, count, doneBytes, totalBytes } = shown();
        return [name, position, count, doneBytes, totalBytes];
    };
    meter.finish();
    meter.drop(inputs[1]);
    meter.begin(inputs[2]);
    assert.deepEqual(
        after(() => meter.advance(100)),
        ['2', 2, 2, 200, 400],
    );
    meter.rewind(inputs[0]);
    assert.deepEqual(
        after(() => meter.begin(inputs[0])),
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
