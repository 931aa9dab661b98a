import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';

const require = createRequire(import.meta.url);

const MACHINE = `${process.platform}-${process.arch}`;
const VM = {
    'linux-x64': 'linux64-bin/hermes',
    'darwin-x64': 'osx-bin/hermes',
    'win32-x64': 'win64-bin/hermes.exe',
}[MACHINE];

/** Why Hermes cannot run on this machine, or false. */
export const hermesMissing = !VM && `hermes-engine-cli has no VM for ${MACHINE}`;

function compile(entry, input) {
    const { outputFiles } = buildSync({
        entryPoints: [fileURLToPath(entry)],
        bundle: true,
        write: false,
        define: { INPUT: JSON.stringify(input) },
        tsconfigRaw: {},
    });
    const preset = require.resolve('@react-native/babel-preset');
    const options = {
        unstable_transformProfile: 'default',
        enableBabelRuntime: false,
        disableImportExportTransform: true,
        dev: false,
    };
    return transformSync(outputFiles[0].text, {
        presets: [[preset, options]],
        filename: 'bundle.js',
        babelrc: false,
        configFile: false,
        compact: false,
    }).code;
}

/**
 * Bundles the module at the URL `entry` as a phone's code is, runs it on Hermes with `input` as
 * the global INPUT, and returns what it gave to `report`.
 */
export function runOnHermes(entry, input = {}) {
    const folder = mkdtempSync(join(tmpdir(), 'hermes-'));
    try {
        const bundle = join(folder, 'bundle.js');
        writeFileSync(bundle, compile(entry, input));
        const vm = require.resolve(`hermes-engine-cli/${VM}`);
        const output = execFileSync(vm, ['-O', '-w', '-Xmicrotask-queue', bundle]);
        const { result, failure } = JSON.parse(output);
        if (failure) throw new Error(`On Hermes: ${failure}`);
        return result;
    } finally {
        rmSync(folder, { recursive: true });
    }
}
