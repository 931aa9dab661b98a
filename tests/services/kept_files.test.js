/**
 * Drives the services with random taps, arrivals, locks, kills, a full disk and an emptied cache. After
 * each step, what is on disk and on screen is held against a small model. THOROUGH=1 runs longer.
 */
import { test } from 'node:test';
import fc from 'fast-check';
import { ACTIONS } from './kept_files/actions.js';
import { checkAll } from './kept_files/rules.js';
import { newWorld, restart, withFault } from './kept_files/world.js';
import { atRest } from './world.js';

const FAULTS = ['lock', 'cancel', 'fail', 'kill before', 'kill after'];

const Fault = fc.record({ kind: fc.constantFrom(...FAULTS), at: fc.oneof(fc.nat(12), fc.nat(90)) });

const Step = fc.record({
    choice: fc.nat(),
    dice: fc.array(fc.nat(), { minLength: 8, maxLength: 8 }),
    fault: fc.oneof({ arbitrary: fc.constant(null), weight: 4 }, { arbitrary: Fault, weight: 1 }),
});

async function take(world, { choice, dice, fault }) {
    const possible = Object.entries(ACTIONS).flatMap(([name, { weight = 1, when }]) =>
        when(world) ? Array(weight).fill(name) : [],
    );
    const name = possible[choice % possible.length];
    let thrown = 0;
    const oneOf = (list) => list[dice[thrown++ % dice.length] % list.length];

    world.log.push(fault ? `${name} (${fault.kind} at ${fault.at})` : name);
    await withFault(world, fault, () => ACTIONS[name].act(world, oneOf));
    if (world.app.device.isDead) await restart(world);
    await atRest(world.app);
    await checkAll(world);
}

test('kept files and plaintext last exactly as long as their rules say', async () => {
    const steps = fc.noBias(fc.array(Step, { minLength: 60, maxLength: 60 }));
    const property = fc.asyncProperty(fc.noShrink(steps), async (all) => {
        const world = await newWorld();
        try {
            for (const step of all) await take(world, step);
        } catch (error) {
            throw new Error(`After: ${world.log.join(', ')}\n${error.stack}`);
        } finally {
            world.end();
        }
    });
    const numRuns = process.env.THOROUGH ? 1000 : 40;
    const { failed, errorInstance, counterexamplePath } = await fc.check(property, {
        seed: 28,
        numRuns,
    });
    if (failed) throw new Error(`Run ${counterexamplePath}. ${errorInstance.message}`);
});
