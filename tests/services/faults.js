import assert from 'node:assert/strict';
import { CodedError } from '../../core/index.js';
import { atRest, settle } from './world.js';

const never = () => new Promise(() => {});

const FAULTS = {
    fail({ failure }) {
        throw failure;
    },
    'fail after taking effect'({ name, perform, failure }) {
        // An adapter that fails to open or create a file leaves nothing of it.
        if (!/\.(open|create)$/.test(name)) perform();
        throw failure;
    },
    'kill before': ({ kill }) => kill(),
    'kill after'({ perform, kill }) {
        perform();
        return kill();
    },
    lock({ app, perform }) {
        app.session.lock();
        return perform();
    },
};

/** Runs `act` with `fault` at call number `point`. Resolves to null if it has no such call. */
async function disturb(app, act, fault, point) {
    const died = new Promise((resolve) => (app.die = resolve));
    let calls = 0;
    let hit = null;

    function kill() {
        app.device.intercept = never;
        app.device.isDead = true;
        app.die('killed');
        return never();
    }
    app.device.intercept = (name, perform, failure) => {
        if (calls++ !== point) return perform();
        hit = name;
        return fault({ app, name, perform, failure, kill });
    };

    const ended = Promise.resolve(act(app)).then(
        () => 'succeeded',
        (error) => assert.ok(error instanceof CodedError, error.stack) ?? 'refused',
    );
    // What the app goes on to do by itself can meet the fault too.
    const recorded = ended.then(async (ending) => {
        if (app.run) await atRest(app);
        return ending;
    });
    const ending = await Promise.race([recorded, died]);
    await settle();
    return hit && { app, hit, ending };
}

/**
 * Disturbs `act(app)` at every storage, file and keystore call that it makes, in five ways, each
 * time on a new app from `prepare()`. `check({ app, hit, ending })` judges what is left.
 * `ways` names the FAULTS to use, if not all.
 */
export async function atEveryCall(t, { prepare, act, check, ways = Object.keys(FAULTS) }) {
    let count = 0;
    for (const way of ways) {
        for (let point = 0; ; point += 1) {
            const run = await disturb(await prepare(), act, FAULTS[way], point);
            if (!run) break;
            count += 1;
            try {
                await check(run);
            } catch (cause) {
                throw new Error(`${way} at call ${point}, ${run.hit}`, { cause });
            }
        }
    }
    assert.ok(count >= ways.length);
    t.diagnostic(`${count} faults`);
}
