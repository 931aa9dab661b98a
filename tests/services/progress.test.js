import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createProgress } from '../../services/jobs/run/progress.js';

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

const SMALL = Array(600).fill(20_000);
const JOBS = {
    'small files before a large one': [...SMALL, 2000 * MB],
    'a large file before small ones': [2000 * MB, ...SMALL.slice(300)],
    'photos of one size': Array(300).fill(3 * MB),
};

for (const [title, sizes] of Object.entries(JOBS)) {
    test(`the time left counts files and bytes: ${title}`, (t) => {
        const [msAFile, msAMegabyte] = [50, 8];
        const { inputs, meter, shown } = tracking(t, sizes);
        const total = sizes.reduce((sum, size) => sum + msAFile + (msAMegabyte * size) / MB, 0);
        const ratios = [];
        for (const input of inputs) {
            meter.begin(input);
            t.mock.timers.tick(msAFile);
            for (let done = 0; done < input.item.size;) {
                const step = Math.min(4 * MB, input.item.size - done);
                t.mock.timers.tick((msAMegabyte * step) / MB);
                meter.advance((done += step));
                // By then it has seen what the smallest files cost.
                const hasSample = sizes.indexOf(Math.min(...sizes)) + 20 < input.id;
                const left = total - Date.now();
                if (hasSample && left > 5000) ratios.push((1000 * shown().secondsLeft) / left);
            }
            meter.finish();
        }
        assert.ok(ratios.length > 20);
        assert.deepEqual(
            ratios.filter((ratio) => ratio < 0.6 || ratio > 2),
            [],
        );
    });
}
