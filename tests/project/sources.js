import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../../scripts/commands.js';

export const read = (path) => readFileSync(join(ROOT, path), 'utf8');
export const list = (folder, options) => readdirSync(join(ROOT, folder), options);

/** All the JavaScript in these folders and in the root, as one text. */
export function codeIn(...folders) {
    const nested = folders.flatMap((folder) =>
        list(folder, { recursive: true }).map((name) => join(folder, name)),
    );
    return [...list('.'), ...nested]
        .filter((path) => path.endsWith('.js'))
        .map(read)
        .join('\n');
}

export const APP_FOLDERS = [
    'components',
    'core',
    'device',
    'locales',
    'pages',
    'services',
    'theme',
];
