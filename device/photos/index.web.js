import { kindOf, typeOf } from '../../core/file_types.js';
import { chooseFiles } from '../browser/choose_files';
import { detached, download } from '../browser/download';
import { itemOf } from '../browser/items';
import { failingAs } from '../failure';

// Browsers leave the type empty for formats that they cannot play.
const UNTYPED = ['.heic', '.heif', '.dng', '.mov'];
const PATIENCE_MS = 2000;

const library = new Map();
const listeners = new Set();

/** A video's length, or null if the browser cannot play it. */
async function secondsOf(file) {
    const src = URL.createObjectURL(file);
    const video = Object.assign(document.createElement('video'), { preload: 'metadata', src });
    await new Promise((resolve) => {
        video.onloadedmetadata = video.onerror = resolve;
        setTimeout(resolve, PATIENCE_MS);
    });
    const seconds = Number.isFinite(video.duration) ? video.duration : null;
    video.removeAttribute('src');
    video.load();
    URL.revokeObjectURL(src);
    return seconds;
}

async function assetOf(entry) {
    const { id, type, file } = entry;
    entry.seconds ??= type === 'video' ? secondsOf(file) : null;
    const { name, thumbnail } = itemOf(file);
    return { id, name, type, thumbnail, seconds: await entry.seconds };
}

/** The library is the media that the user has given this page, as under limited access. */
export default {
    access: async () => 'limited',
    requestAccess: async () => 'limited',
    openSettings() {},
    albums: async () => [],

    async selectMore() {
        const accepted = ['image/*', 'video/*', ...UNTYPED];
        for (const file of await chooseFiles({ type: accepted, multiple: true })) {
            const id = [file.name, file.size, file.lastModified].join('/');
            const isVideo = kindOf(typeOf(file.name, file.type)) === 'video';
            library.set(id, { id, file, type: isVideo ? 'video' : 'photo' });
        }
        listeners.forEach((listener) => listener());
    },

    onChange(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
    },

    page({ type, offset, limit }) {
        const entries = [...library.values()]
            .filter((entry) => type === 'all' || entry.type === type)
            .sort((a, b) => b.file.lastModified - a.file.lastModified);
        return Promise.all(entries.slice(offset, offset + limit).map(assetOf));
    },

    toItem: async ({ id }) => ({ ...itemOf(library.get(id).file), uri: id }),
    save: (item) => failingAs('save_failed', async () => download(await detached(item))),
};
