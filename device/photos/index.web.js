import { RAW_TYPES, kindOf, typeOf } from '../../core/file_types.js';
import { chooseFiles } from '../browser/choose_files';
import { download } from '../browser/download';
import { failingAs } from '../failure';

// Browsers leave the type empty for formats that they cannot play.
const UNTYPED = ['heic', 'heif', 'dng', 'mov', ...RAW_TYPES.keys()].map((ending) => `.${ending}`);
const METADATA_TIMEOUT_MS = 2000;

const library = new Map();
const lengths = new WeakMap();
const listeners = new Set();
let newestFirst = [];

export const libraryItems = () => newestFirst;

/** A video's length, or null if the browser cannot play it. */
async function secondsOf(file) {
    const src = URL.createObjectURL(file);
    const video = Object.assign(document.createElement('video'), { preload: 'metadata', src });
    await new Promise((resolve) => {
        video.onloadedmetadata = video.onerror = resolve;
        setTimeout(resolve, METADATA_TIMEOUT_MS);
    });
    const seconds = Number.isFinite(video.duration) ? video.duration : null;
    video.removeAttribute('src');
    video.load();
    URL.revokeObjectURL(src);
    return seconds;
}

function assetOf(item) {
    const type = kindOf(typeOf(item.name, item.mime)) === 'video' ? 'video' : 'photo';
    return { ...item, id: item.key, type, time: item.file.lastModified };
}

/** The library is the media that the user has given this page, as under limited access. */
export default {
    access: async () => 'limited',
    requestAccess: async () => 'limited',
    openSettings() {},
    albums: async () => [],

    async selectMore() {
        const accepted = ['image/*', 'video/*', ...UNTYPED];
        const choice = { type: accepted, multiple: true, alreadyChosen: newestFirst };
        for (const item of await chooseFiles(choice)) library.set(item.key, assetOf(item));
        newestFirst = [...library.values()].sort((a, b) => b.time - a.time);
        listeners.forEach((listener) => listener());
    },

    forget() {
        library.clear();
        newestFirst = [];
    },

    onChange(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
    },

    page: async ({ type, offset, limit }) =>
        newestFirst
            .filter((asset) => type === 'all' || asset.type === type)
            .slice(offset, offset + limit),

    async details({ type, file }) {
        if (type !== 'video') return undefined;
        if (!lengths.has(file)) lengths.set(file, secondsOf(file));
        return { seconds: await lengths.get(file) };
    },

    toItems: async ({ id, type, time, ...item }) => [item],
    assetIdOf: ({ key }) => (library.has(key) ? key : null),
    save: (item) => failingAs('save_failed', () => download(item)),
};
