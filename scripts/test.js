// Installs what is missing and runs every check, or only those named: npm test -- lint browser
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, buildWeb, expo, installPackages, node } from './commands.js';

const testsIn = (...folders) =>
    folders.flatMap((folder) =>
        readdirSync(join(ROOT, 'tests', folder))
            .filter((name) => name.endsWith('.test.js'))
            .map((name) => join('tests', folder, name)),
    );

const nodeTest = (files) => node(['--test', '--test-reporter=spec', ...files]);

// These try thousands of cases each.
const EXHAUSTIVE = /\b(faults|fuzz|kept_files|tampering|upgrade)\.test\.js$/;

const WHOLE_RUN = {
    lint() {
        node(['node_modules/prettier/bin/prettier.cjs', '--check', '.']);
        node(['node_modules/eslint/bin/eslint.js', '--max-warnings=0', '.']);
    },
    unit: () => nodeTest(testsIn('core', 'hermes', 'services', 'project')),
    phone: () => node(['node_modules/jest/bin/jest.js']),
    native() {
        nodeTest(testsIn('native'));
        // Hermes's bytecode compiler is not shipped for Linux on Arm.
        const bytecode =
            process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
        expo(['export', '-p', 'ios', '-p', 'android', '--output-dir', 'build/phones', ...bytecode]);
    },
    async browser() {
        (await import('./chromium.js')).installChromium();
        buildWeb();
        nodeTest(testsIn('browser'));
    },
};

const STEPS = {
    ...WHOLE_RUN,
    quick: () =>
        nodeTest(testsIn('core', 'services', 'project').filter((file) => !EXHAUSTIVE.test(file))),
};

const wanted = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(WHOLE_RUN);
if (!wanted.every((name) => Object.hasOwn(STEPS, name))) {
    console.error(`The steps are: ${Object.keys(STEPS).join(', ')}`);
    process.exit(2);
}

installPackages();
for (const name of wanted) {
    console.log(`\n== ${name}`);
    await STEPS[name]();
}
