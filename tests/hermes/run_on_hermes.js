// Runs code on Hermes: on the host that HERMES_HOST names (see docs/performance.md), which is the
// phone's engine with quick-crypto, or else on the older, bare VM that npm has.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { bundle } from './bundle.js';

const require = createRequire(import.meta.url);

const MACHINE = `${process.platform}-${process.arch}`;
const [FOLDER, SUFFIX] =
    {
        'linux-x64': ['linux64-bin', ''],
        'darwin-x64': ['osx-bin', ''],
        'win32-x64': ['win64-bin', '.exe'],
    }[MACHINE] ?? [];
const program = (path) => require.resolve(path + SUFFIX);

export const HERMES_HOST = process.env.HERMES_HOST;

/** Why Hermes cannot run on this machine, or false. */
export const hermesMissing = !FOLDER && `npm has no Hermes for ${MACHINE}`;

async function forHost(entry, folder) {
    const [script, bytecode, input] = ['js', 'hbc', 'json'].map((type) =>
        join(folder, `program.${type}`),
    );
    writeFileSync(script, await bundle(entry, 'hermes-stable'));
    const compiler = program(`hermes-compiler/hermesc/${FOLDER}/hermesc`);
    execFileSync(compiler, ['-O', '-w', '-emit-binary', '-out', bytecode, script]);
    return (json) => {
        writeFileSync(input, json);
        return execFileSync(HERMES_HOST, [bytecode, input], { encoding: 'utf8' });
    };
}

async function forBareVm(entry, folder) {
    const script = join(folder, 'program.js');
    const code = await bundle(entry, 'hermes-v0');
    return (json) => {
        writeFileSync(script, `var host = { input: ${JSON.stringify(json)} };\n${code}`);
        const vm = program(`hermes-engine-cli/${FOLDER}/hermes`);
        return execFileSync(vm, ['-O', '-w', '-Xmicrotask-queue', script], { encoding: 'utf8' });
    };
}

/**
 * Compiles the module at the URL `entry` into `folder`. Resolves to a function that runs it in a
 * new process, hands its argument to the module's `main`, and returns that one's result.
 */
export async function hermesProgram(entry, folder) {
    const run = await (HERMES_HOST ? forHost : forBareVm)(entry, folder);
    return (input) => {
        const { result, failure } = JSON.parse(run(JSON.stringify(input)));
        if (failure) throw new Error(`On Hermes: ${failure}`);
        return result;
    };
}
