import { File, FileMode } from 'expo-file-system';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import { CodedError } from '../../core/index.js';
import {
    clearArea,
    deleteIfPresent,
    fileIn,
    itemIn,
    moveToSlot,
    moveWithinSlot,
    newSlot,
    ownedItem,
    slotAt,
    slotOf,
    slotsIn,
    writeFailure,
} from '../disk/areas';
import { fillSlot } from '../disk/copies';
import { copyOriginal, peekedBytes, requireUnchanged } from './originals';
import { forgetCopy } from '../disk/sameness';
import { coded, failingAs, quietly } from '../failure';
import { correctedType, SIGNATURE_BYTES } from '../disk/file_types';
import { sweepHandovers } from '../disk/handover';
import { copyAppleAsset, isAppleAsset } from '../photos/asset_bytes';
import { sweepMotion } from '../photos/live_photos';

const FIRST_DECODING_API = { heic: 28, avif: 31 };

const deleteStaged = (file) => deleteIfPresent(file.parentDirectory);

/**
 * Copies an item into 'staging' to be read. A copy cannot be stopped, so a cancel rejects at once
 * and the copy is deleted when it is complete.
 */
function stage(item, signal) {
    const copy = (target) =>
        isAppleAsset(item.uri) ? copyAppleAsset(item, target) : copyOriginal(item, target);
    return new Promise((resolve, reject) => {
        const cancel = () => reject(new CodedError('cancelled'));
        signal?.addEventListener('abort', cancel);
        fillSlot('staging', item, copy)
            .then((file) => (signal?.aborted ? deleteStaged(file) : resolve(file)))
            .catch(reject)
            .finally(() => signal?.removeEventListener('abort', cancel));
    });
}

async function open(item, signal) {
    if (item.problem) throw new CodedError(item.problem);
    if (signal?.aborted) throw new CodedError('cancelled');
    const staged = item.needsCopy ? await stage(item, signal) : null;
    let handle;

    const read = (offset, length) =>
        failingAs('source_unreadable', () => {
            handle.offset = offset;
            return handle.readBytes(length);
        });

    // A failure to close is ignored: the bytes have been read, and the next sweep deletes the copy.
    async function close() {
        await quietly(() => handle?.close());
        if (staged) await quietly(() => deleteStaged(staged));
    }

    try {
        const file = staged ?? new File(item.uri);
        handle = file.open(FileMode.ReadOnly);
        const { size } = handle;
        if (size === null) throw new CodedError('source_unreadable');
        if (!staged && !item.owned) requireUnchanged(item, file, size);
        const { name, mime } = isAppleAsset(item.uri)
            ? correctedType(item, await read(0, SIGNATURE_BYTES))
            : item;
        return { size, name, mime, read, close };
    } catch (error) {
        await close();
        throw coded(error, 'source_unreadable');
    }
}

async function writing(work, bytes) {
    try {
        return await work();
    } catch (error) {
        throw writeFailure(error, 'write_failed', bytes);
    }
}

/** Starts a file in the slot `slotName`, which must be free, or else in a random one. */
async function create(area, slotName) {
    let slot, partial, handle;

    async function discard() {
        await quietly(() => handle?.close());
        await failingAs('write_failed', () => deleteIfPresent(slot));
    }

    try {
        await writing(() => {
            slot = newSlot(area, slotName);
            partial = fileIn(slot, 'partial');
            partial.create();
            handle = partial.open(FileMode.WriteOnly);
        });
    } catch (error) {
        await quietly(discard);
        throw error;
    }

    return {
        append: (bytes) => writing(() => handle.writeBytes(bytes), bytes.length),
        finish: (name, mime) =>
            writing(async () => {
                handle.close();
                const file = fileIn(slot, name);
                if (file.uri !== partial.uri) await partial.move(file);
                return ownedItem(file, name, mime);
            }),
        discard,
    };
}

function remove(item) {
    forgetCopy(item);
    deleteIfPresent(slotOf(item));
}

export default {
    open,
    create,

    /** Bytes of a `needsCopy` item from `offset` on, or null if reading them would take a copy. */
    peek: async (item, length, offset = 0) =>
        (await quietly(() => peekedBytes(item, length, offset))) ?? null,

    /** Whether the system decodes a picture file in this format, 'heic' or 'avif'. */
    canDecode: async (format) =>
        Platform.OS === 'ios' || Platform.Version >= FIRST_DECODING_API[format],

    rename: (item, name) =>
        writing(async () => ownedItem(await moveWithinSlot(item, name), name, item.mime)),
    remove: (item) => failingAs('write_failed', () => remove(item)),
    removeSlot: (area, slot) =>
        failingAs('write_failed', () => deleteIfPresent(slotAt(area, slot))),
    move: (item, area, slot, name) =>
        writing(() => moveToSlot(item, area, slot, name)).finally(() => forgetCopy(item)),

    /** The names of an area's slots. A kill can leave one empty, or with an unfinished file. */
    slots: (area) => failingAs('source_unreadable', () => slotsIn(area)),

    /** The item in a slot as it is on disk now, or null if it is gone. */
    find: (area, slot) => failingAs('source_unreadable', () => itemIn(slotAt(area, slot))),

    clear: (area) =>
        failingAs('write_failed', () => {
            clearArea(area);
            if (area === 'staging') sweepMotion();
        }),
    clearLeftovers: () => failingAs('write_failed', sweepHandovers),

    /** Unlike `Paths.availableDiskSpace`, this counts what iOS frees on demand. */
    freeSpace: async () => (await quietly(getFreeDiskStorageAsync)) ?? null,
};
