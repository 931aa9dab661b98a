import { readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';

import { transformSync } from '@babel/core';
import { build } from 'esbuild';

const REACT_NATIVE = /^react-native(\/.*|-worklets)?$/;
const STAND_IN = fileURLToPath(new URL('./react_native.js', import.meta.url));

const compile = (filename, profile) =>
    transformSync(readFileSync(filename, 'utf8'), {
        filename,
        presets: [['babel-preset-expo', { unstable_transformProfile: profile, worklets: false }]],
        caller: { name: 'metro', bundler: 'metro', platform: 'android', isDev: false },
        envName: 'production',
        babelrc: false,
        configFile: false,
    }).code;

/**
 * Compiles each module apart and to CommonJS, as Metro does, so that calls between modules cost
 * the same. In a namespace of their own, esbuild does not go by their package's `type`.
 */
const asMetroWould = (profile) => ({
    name: 'metro',
    setup({ onLoad, onResolve, resolve }) {
        const namespace = 'metro';
        onResolve({ filter: /./ }, async ({ path, kind, resolveDir, pluginData: nested }) => {
            if (nested) return undefined;
            if (REACT_NATIVE.test(path)) return { path: STAND_IN, namespace };
            const found = await resolve(path, { kind, resolveDir, pluginData: true });
            return { path: found.path, errors: found.errors, namespace };
        });
        onLoad({ filter: /./, namespace }, ({ path }) =>
            path.endsWith('.json')
                ? { loader: 'json', contents: readFileSync(path) }
                : { loader: 'js', contents: compile(path, profile), resolveDir: dirname(path) },
        );
    },
});

/** The module at the URL `entry` and all that it imports, as one script for a release build. */
export async function bundle(entry, transformProfile) {
    const { outputFiles } = await build({
        entryPoints: [fileURLToPath(entry)],
        bundle: true,
        write: false,
        mainFields: ['react-native', 'browser', 'main'],
        conditions: ['react-native'],
        define: { __DEV__: 'false', global: 'globalThis', 'process.env.NODE_ENV': '"production"' },
        plugins: [asMetroWould(transformProfile)],
        logLevel: 'error',
    });
    return outputFiles[0].text;
}
