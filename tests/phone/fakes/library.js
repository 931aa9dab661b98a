/** expo-media-library, and the photo library behind it. */
import { randomUUID } from 'node:crypto';
import { posix } from 'node:path';
import types from 'mime';

import * as disk from './disk';
import { addDocument, readDocument } from './documents';
import {
    answerTo,
    asyncCall,
    emit,
    isIos,
    listen,
    nativeError,
    nextId,
    permissionDialog,
    sheet,
    state,
} from './state';

const MEDIA_FOLDER = isIos ? '/var/mobile/Media/DCIM' : '/storage/emulated/0/DCIM';

const FIRST_TIME = new Date(2020, 5, 1, 1).getTime();

const canRead = () => ['full', 'limited'].includes(state.permissions.photos);

const isVisible = ({ selected }) => canRead() && (selected || state.permissions.photos === 'full');

const visibleAssets = () => state.assets.filter(isVisible);

function assetFor(id) {
    const asset = state.assets.find((candidate) => candidate.id === id && isVisible(candidate));
    if (!asset) throw nativeError(`Asset not found: ${id}`);
    return asset;
}

/** `time` is in milliseconds; `live` holds the bytes of a Live Photo's video. */
export function addAsset({ name, bytes = '', edited, ...rest }) {
    const number = nextId();
    const mime = types.getType(posix.extname(name));
    const asset = {
        id: isIos ? `ph://ASSET-${number}/L0/001` : `content://media/external/file/${number}`,
        path: `${MEDIA_FOLDER}/${number}/${name}`,
        name,
        type: mime?.startsWith('video/') ? 'video' : 'photo',
        bytes: disk.toBytes(bytes),
        edited: edited && disk.toBytes(edited),
        time: FIRST_TIME + number * 1000,
        selected: true,
        ...rest,
    };
    if (!asset.pathClosed) disk.placeFile(asset.path, asset.bytes);
    if (!isIos) addDocument({ name, mime, bytes, uri: asset.id });
    state.assets.push(asset);
    emit('library', { hasIncrementalChanges: false });
    return asset;
}

function download(asset) {
    if (asset.inCloud) state.requests.push(`iCloud: ${asset.name}`);
}

/** iOS's legacy copy: it hangs without permission, and neither names nor keeps a failure. */
export async function copyAssetTo(id, path) {
    if (!canRead()) await new Promise(() => {});
    const asset = assetFor(id);
    download(asset);
    try {
        disk.writeFile(path, asset.edited ?? asset.bytes);
    } catch {
        disk.deleteTree(path);
        throw nativeError(`Failed to copy photo library asset: ${id}`);
    }
}

function maySave() {
    if (!isIos && state.androidApi >= 30) return true;
    return canRead() || state.permissions.photosAdd === 'full';
}

/** Android reads the extension from the URI, in lower case only, and trips on some characters. */
function typeForSaving(uri) {
    const name = posix.basename(uri);
    const legible = isIos || /^[\w.()%-]+\.[a-z\d]+$/.test(name);
    return legible ? types.getType(posix.extname(name)) : null;
}

/** Android tells equal names apart, and writes under a prefix, all within 255 bytes. */
function nameForSaving(wanted) {
    if (isIos) return wanted;
    const isTaken = state.assets.some(({ name }) => name === wanted);
    const name = isTaken ? wanted.replace(/\.\w+$/, `_${randomUUID().slice(0, 8)}$&`) : wanted;
    if (Buffer.byteLength(`.pending-1800000000-${name}`) > 255) {
        throw nativeError('File name too long');
    }
    return name;
}

class Asset {
    constructor(id) {
        this.id = id;
    }

    /** On Android this asks any provider for its display name, and needs no permission. */
    async getFilename() {
        await asyncCall('name');
        return isIos ? assetFor(this.id).name : readDocument(this.id).name;
    }

    async getIsInCloud() {
        if (!isIos) throw nativeError('getIsInCloud is only available on iOS');
        await asyncCall('isInCloud');
        return Boolean(assetFor(this.id).inCloud);
    }

    async getMediaSubtypes() {
        if (!isIos) throw nativeError('getMediaSubtypes is only available on iOS');
        await asyncCall('subtypes');
        return assetFor(this.id).live ? ['hdr', 'livePhoto'] : ['hdr'];
    }

    /** Downloads what it lacks, and writes a new file into tmp, which a failure leaves there. */
    async getLivePhotoVideoUri() {
        if (!isIos) throw nativeError('getLivePhotoVideoUri is only available on iOS');
        const asset = assetFor(this.id);
        if (!asset.live) return null;
        download(asset);
        await asyncCall('extractMotion');
        const path = `${disk.HOME}/tmp/${randomUUID().toUpperCase()}.MOV`;
        disk.makeFolder(posix.dirname(path));
        disk.writeFile(path, disk.toBytes(asset.live));
        return disk.systemUriOf(path);
    }

    /** On iOS, a photo as edited but a video as it was recorded. */
    async getUri() {
        await asyncCall('assetUri');
        const asset = assetFor(this.id);
        download(asset);
        if (!isIos || !asset.edited || asset.type === 'video') return disk.uriOf(asset.path);
        disk.placeFile(`${asset.path}.render`, asset.edited);
        return disk.uriOf(`${asset.path}.render`);
    }

    static async create(uri) {
        await asyncCall('savePhoto');
        if (!maySave()) throw nativeError('Missing permission');
        if (!/^(image|video)\//.test(typeForSaving(uri))) throw nativeError('Unknown media type');
        const path = disk.pathOf(uri);
        const { bytes } = state.files.get(path);
        if (bytes.length > disk.freeBytes()) throw disk.diskFull();
        return new Asset(
            addAsset({ name: nameForSaving(posix.basename(path)), bytes, saved: true }).id,
        );
    }
}

class Album {
    constructor(id) {
        this.id = id;
    }

    async getTitle() {
        return this.id.replace('album:', '');
    }

    static async getAll() {
        if (isIos && state.permissions.photos !== 'full') throw nativeError('Missing permission');
        const titles = new Set(visibleAssets().flatMap(({ album }) => album ?? []));
        return [...titles].map((title) => new Album(`album:${title}`));
    }
}

/** Android has no creation time for what was saved rather than taken. */
const rowOf = ({ id, name, type, seconds, time, saved, album, width = null, height = null }) => ({
    id,
    width,
    height,
    filename: name,
    mediaType: type === 'video' ? 'video' : 'image',
    duration: seconds ? seconds * 1000 : null,
    creationTime: saved && !isIos ? null : time,
    modificationTime: time,
    albumId: `album:${album}`,
});

class Query {
    filters = [];
    order = [];
    start = 0;
    count = Infinity;

    within(field, values) {
        this.filters.push((row) => values.includes(row[field]));
        return this;
    }

    album({ id }) {
        return this.within('albumId', [id]);
    }

    orderBy({ key, ascending = true }) {
        this.order.push((a, b) => (ascending ? 1 : -1) * (a[key] - b[key]));
        return this;
    }

    offset(start) {
        return Object.assign(this, { start });
    }

    limit(count) {
        return Object.assign(this, { count });
    }

    async exeForMetadata() {
        await asyncCall('query');
        return visibleAssets()
            .map(rowOf)
            .filter((row) => this.filters.every((keeps) => keeps(row)))
            .sort((a, b) => this.order.reduce((result, by) => result || by(a, b), 0))
            .slice(this.start, this.start + this.count)
            .map((row) =>
                state.androidApi === 29
                    ? { ...row, id: row.id.replace('/external/', '/external_primary/') }
                    : row,
            );
    }
}

function permissionOf(writeOnly) {
    const level = state.permissions[writeOnly ? 'photosAdd' : 'photos'];
    const granted = level === 'full' || level === 'limited';
    const accessPrivileges = { full: 'all', limited: 'limited' }[level] ?? 'none';
    return { granted, status: granted ? 'granted' : level, accessPrivileges };
}

function widenSelection() {
    answerTo('selection', []).forEach((asset) => (asset.selected = true));
}

export const mediaLibrary = {
    Album,
    Asset,
    Query,
    MediaType: { IMAGE: 'image', VIDEO: 'video' },
    MediaSubtype: { LIVE_PHOTO: 'livePhoto' },
    AssetField: {
        MEDIA_TYPE: 'mediaType',
        CREATION_TIME: 'creationTime',
        MODIFICATION_TIME: 'modificationTime',
    },

    getPermissionsAsync: async (writeOnly) => permissionOf(writeOnly),

    async requestPermissionsAsync(writeOnly) {
        const kind = writeOnly ? 'photosAdd' : 'photos';
        if (state.permissions[kind] === 'undetermined') {
            state.permissions[kind] = await permissionDialog(kind);
        }
        return permissionOf(writeOnly);
    },

    /** iOS returns at once and reports later; Android returns at the end and reports nothing. */
    async presentPermissionsPicker() {
        const closed = sheet('selection').then(widenSelection);
        if (isIos) closed.then(() => emit('library', { hasIncrementalChanges: false }));
        else await closed;
    },

    /** On iOS, observing fetches, and fetching asks. */
    addListener(listener) {
        if (isIos && state.permissions.photos === 'undetermined') {
            state.prompts.push({ kind: 'photos' });
        }
        return listen('library', listener);
    },
};
