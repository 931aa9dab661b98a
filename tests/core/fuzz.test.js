import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { Worker } from 'node:worker_threads';

import { THOROUGH } from './support.js';

const RUNS = 1000;
// Caps that sound parsers stay far below: they catch a hang or a blow-up, and time nothing.
const TIMEOUT_MS = THOROUGH ? 900000 : 90000;
const HEAP_MB = 192;

const CONTAINER = ['not_encrypted', 'newer_version', 'not_for_you', 'damaged'];
const CARD = ['invalid_card', 'newer_version', 'too_large'];
const ALLOWED_CODES = {
    'container 1': CONTAINER,
    'container 2': CONTAINER,
    'sealed meta 1': ['damaged'],
    'sealed meta 2': ['damaged'],
    'sealed part': ['damaged'],
    'sealed piece': ['damaged'],
    'sealed set meta': ['damaged'],
    'sealed frames': ['damaged'],
    card: CARD,
    'card armor': CARD,
    'message armor': [...CONTAINER, 'too_large'],
    thread: [...CONTAINER, ...CARD],
    backup: ['invalid_backup', 'wrong_password'],
    'sealed backup': ['invalid_backup'],
    'sealed contact': ['invalid_backup'],
};

for (const [target, codes] of Object.entries(ALLOWED_CODES)) {
    test(
        `fuzzing: ${target} gives only its own codes`,
        { timeout: TIMEOUT_MS },
        async (context) => {
            const worker = new Worker(new URL('./fuzz_worker.js', import.meta.url), {
                workerData: { target, runs: RUNS },
                resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
            });
            context.after(() => worker.terminate());
            const [outcomes] = await once(worker, 'message');
            context.diagnostic(JSON.stringify(outcomes));

            const { accepted = 0, ...refusals } = outcomes;
            assert.deepEqual(
                Object.keys(refusals).filter((code) => !codes.includes(code)),
                [],
            );
            assert.ok(Object.values(refusals).reduce((sum, count) => sum + count) > accepted);
        },
    );
}
