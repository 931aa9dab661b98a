import { webCryptoEngine } from '../core/index.js';

let runningScrypts = 0;

/**
 * noble's scrypt pauses with `scheduler.yield` where a browser has it, and that resumes ahead of
 * timers, messages and so React's rendering. noble has no setting for this, so for as long as any
 * scrypt runs, the method is shadowed by an ordinary task.
 */
async function fairScrypt(engine, ...settings) {
    const { scheduler } = globalThis;
    if (!scheduler?.yield) return engine.scrypt(...settings);
    runningScrypts += 1;
    scheduler.yield = engine.nextTask;
    try {
        return await engine.scrypt(...settings);
    } finally {
        runningScrypts -= 1;
        if (runningScrypts === 0) delete scheduler.yield;
    }
}

export default {
    load() {
        const engine = webCryptoEngine(crypto.subtle);
        return { ...engine, scrypt: (...settings) => fairScrypt(engine, ...settings) };
    },
};
