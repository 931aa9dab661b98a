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
import { assetItem, isAppleAsset, saveToLibrary } from './asset_bytes';

const MS_PER_SECOND = 1000;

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

function gridAsset({ id: listed, filename, mediaType, duration }) {
    // On Android 10 the library puts every asset on the primary volume, an SD card's too.
    const id = listed.replace('/external_primary/', '/external/');
    const type = mediaType === MediaType.VIDEO ? 'video' : 'photo';
    return {
        id,
        name: filename ?? type,
        type,
        seconds: (duration ?? 0) / MS_PER_SECOND,
        // React Native's Image draws both kinds of id, a video's as a still.
        thumbnail: id,
        mayBeInCloud: isAppleAsset(id),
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

    /** Slow, so it is asked only for the assets in view. */
    isInCloud: async ({ id }) => Boolean(await quietly(() => new Asset(id).getIsInCloud())),

    toItem: assetItem,

    save: (item) => failingAs('save_failed', () => saveToLibrary(item)),
};
