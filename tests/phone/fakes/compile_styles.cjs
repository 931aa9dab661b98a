/** Jest's transformer for the style sheet. It compiles the sheet for a phone, as Metro does. */
const { execFileSync } = require('node:child_process');
const { createHash } = require('node:crypto');
const fs = require('node:fs');

const SOURCES = ['components', 'pages', 'theme'];

/** Tailwind compiles only the classes that the code names, so the code is part of the key. */
function getCacheKey(css, file, { configString }) {
    const code = SOURCES.flatMap((folder) =>
        fs.readdirSync(folder, { recursive: true }).map((name) => `${folder}/${name}`),
    ).filter((name) => name.endsWith('.js'));
    const hash = createHash('sha256').update(css + configString);
    for (const name of [__filename, 'package-lock.json', 'tailwind.config.js', 'App.js', ...code]) {
        hash.update(fs.readFileSync(name));
    }
    return hash.digest('hex');
}

function compile(_, file, { transformerConfig: { platform } }) {
    const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');
    const css = execFileSync(
        process.execPath,
        [require.resolve('tailwindcss/lib/cli'), '-i', file],
        {
            env: { ...process.env, NATIVEWIND_OS: platform, BROWSERSLIST: 'last 1 version' },
            stdio: 'pipe',
        },
    );
    // Browsers' prefixed twins of a property are no loss.
    const sheet = cssToReactNativeRuntime(css, {
        inlineRem: 16,
        ignorePropertyWarningRegex: ['^-'],
    });
    const styles = JSON.stringify(require.resolve('./styles'));
    return { code: `require(${styles}).installStyles(${JSON.stringify(sheet)});` };
}

module.exports = { getCacheKey, process: compile };
