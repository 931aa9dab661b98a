import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTask } from 'node:timers/promises';

import { createPacer, timerTask } from '../../core/engines/pacer.js';
import { assertCode } from './support.js';

/** A pacer on a clock that the test moves, with timers that fire when the test says. */
function pacerOnFakeClock({ mock }) {
    const clock = { now: 1e6, timers: [] };
    mock.method(Date, 'now', () => clock.now);
    mock.method(globalThis, 'setTimeout', (callback) => clock.timers.push(callback));
    clock.fire = () => clock.timers.splice(0).forEach((callback) => callback());
    return { clock, pacer: createPacer(timerTask) };
}

const isWaiting = (promise) => Promise.race([promise.then(() => false), nextTask(true)]);

test('work goes on within a slice, and waits for a timer after it', async (context) => {
    const { clock, pacer } = pacerOnFakeClock(context);
    const checkpoint = pacer.checkpointFor(undefined, []);
    await checkpoint();
    clock.now += 10;
    assert.equal(await isWaiting(checkpoint()), false);
    clock.now += 40;
    const paused = checkpoint();
    assert.equal(await isWaiting(paused), true);
    clock.fire();
    assert.equal(await isWaiting(paused), false);
});

test('work that let a timer fire meanwhile does not wait for another', async (context) => {
    const { clock, pacer } = pacerOnFakeClock(context);
    const checkpoint = pacer.checkpointFor(undefined, []);
    await checkpoint();
    clock.now += 50;
    clock.fire();
    assert.equal(await isWaiting(checkpoint()), false);
});

test('a slice spans operations, and ends if the clock is set back', async (context) => {
    const { clock, pacer } = pacerOnFakeClock(context);
    await pacer.checkpointFor(undefined, [])();
    clock.now -= 60000;
    assert.equal(await isWaiting(pacer.checkpointFor(undefined, [])()), true);
});

test('an abort ends the wait even when timers have stopped', async (context) => {
    const { clock, pacer } = pacerOnFakeClock(context);
    const controller = new AbortController();
    const checkpoint = pacer.checkpointFor(controller.signal, []);
    await checkpoint();
    clock.now += 50;
    const paused = checkpoint();
    controller.abort();
    await assertCode(() => paused, 'cancelled');
});
