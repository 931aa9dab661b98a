import { openSettings } from 'expo-linking';
import {
    addListener,
    Album,
    Asset,
    AssetField,
    MediaType,
    presentPermissionsPicker,
    Query,
} from 'expo-media-library';
import { Platform } from 'react-native';

import { CodedError } from '../../core/index.js';
import { failingAs, quietly } from '../failure';
import { allowsReading, askToRead, MEDIA_KINDS, readingLevel } from './access';
import { assetItems, isAppleAsset } from './asset_bytes';
import { isLive } from './live_photos';
import { saveToLibrary } from './saving';

const MS_PER_SECOND = 1000;
const ASSET_ID = /^(ph:\/\/|content:\/\/media\/external\/)/;

const MEDIA_TYPES = {
    all: [MediaType.IMAGE, MediaType.VIDEO],
    photo: [MediaType.IMAGE],
    video: [MediaType.VIDEO],
};

/** Android has no capture time for downloads and the like, and would sort them last. */
const NEWEST_FIRST =
    Platform.OS === 'android'
        ? [AssetField.MODIFICATION_TIME, AssetField.CREATION_TIME]
        : [AssetField.CREATION_TIME, AssetField.MODIFICATION_TIME];

const listeners = new Set();
let observer = null;

const announceChange = () => listeners.forEach((listener) => listener());

/** Observing makes iOS ask for permission, so it starts only once that is given. */
function observeIfAllowed(level) {
    if (allowsReading(level) && listeners.size > 0) observer ??= addListener(announceChange);
    return level;
}

const access = () => failingAs('photos_failed', async () => observeIfAllowed(await readingLevel()));

/** Without permission a query answers as an empty library would. */
async function requireReading() {
    const level = await access();
    if (!allowsReading(level)) throw new CodedError('photos_denied');
    return level;
}

function gridAsset(row) {
    const { id: listed, filename, mediaType, duration } = row;
    // On Android 10 the library puts every asset on the primary volume, an SD card's too.
    const id = listed.replace('/external_primary/', '/external/');
    const type = mediaType === MediaType.VIDEO ? 'video' : 'photo';
    return {
        id,
        name: filename ?? type,
        type,
        // The time that orders the pages, so that a day's assets are never apart.
        time: row[NEWEST_FIRST[0]] ?? null,
        seconds: (duration ?? 0) / MS_PER_SECOND,
        // 0 if Android has not recorded the size.
        pixels: row.width * row.height,
        // React Native's Image draws both kinds of id, a video's as a still.
        thumbnail: id,
    };
}

export default {
    access,

    requestAccess: () =>
        failingAs('photos_failed', async () => observeIfAllowed(await askToRead())),

    /** On iOS this settles as the picker opens; `onChange` reports the outcome on both systems. */
    selectMore: () =>
        failingAs('photos_failed', async () => {
            await presentPermissionsPicker(MEDIA_KINDS);
            if (Platform.OS === 'android') announceChange();
        }),

    onChange(listener) {
        listeners.add(listener);
        quietly(access);
        return () => {
            listeners.delete(listener);
            if (listeners.size > 0) return;
            observer?.remove();
            observer = null;
        };
    },

    /** Only a browser's adapter keeps photos that an erase must forget. */
    forget() {},

    openSettings: () => quietly(openSettings),

    albums: () =>
        failingAs('photos_failed', async () => {
            const level = await requireReading();
            // iOS refuses to list albums under limited access.
            if (Platform.OS === 'ios' && level === 'limited') return [];
            const albums = await Promise.all(
                (await Album.getAll()).map(async (album) => ({
                    id: album.id,
                    title: await quietly(() => album.getTitle()),
                })),
            );
            return albums.filter(({ title }) => title);
        }),

    page: ({ albumId, type, offset, limit }) =>
        failingAs('photos_failed', async () => {
            await requireReading();
            const query = new Query().within(AssetField.MEDIA_TYPE, MEDIA_TYPES[type]);
            if (albumId) query.album(new Album(albumId));
            NEWEST_FIRST.forEach((key) => query.orderBy({ key, ascending: false }));
            const rows = await query.offset(offset).limit(limit).exeForMetadata();
            return rows.map(gridAsset);
        }),

    /**
     * On iOS, whether an asset is a Live Photo and whether it is only in iCloud. This is slow, so
     * it is asked only for the assets in view.
     */
    async details({ id, type }) {
        if (!isAppleAsset(id)) return undefined;
        return quietly(async () => {
            const asset = new Asset(id);
            const live = type === 'photo' && (await isLive(asset));
            return { live, inCloud: await asset.getIsInCloud() };
        });
    },

    toItems: assetItems,

    /** The id of the asset that an item is, or is the motion of; null for any other item. */
    assetIdOf({ key, uri, motion }) {
        const id = motion ? uri : key;
        return ASSET_ID.test(id) ? id : null;
    },

    save: (item) => failingAs('save_failed', () => saveToLibrary(item)),
};
