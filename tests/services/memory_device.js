import nodeCrypto from 'node:crypto';
import { promisify } from 'node:util';
import { CodedError, nodeStyleEngine } from '../../core/index.js';

/** node:crypto with scrypt's cost turned down, so that a test can unlock hundreds of times. */
const cheapCrypto = {
    ...nodeCrypto,
    scrypt: (password, salt, length, options, done) =>
        nodeCrypto.scrypt(
            password,
            salt,
            length,
            { ...options, N: Math.min(options.N, 1024) },
            done,
        ),
};

const derivedKeys = new Map();

/** node:crypto with the true scrypt, whose cost is paid once for each password and salt. */
const rememberingCrypto = {
    ...nodeCrypto,
    scrypt(password, salt, length, options, done) {
        const asked = JSON.stringify([password, salt, length, options]);
        if (!derivedKeys.has(asked)) {
            derivedKeys.set(asked, promisify(nodeCrypto.scrypt)(password, salt, length, options));
        }
        derivedKeys.get(asked).then((key) => done(null, Buffer.from(key)), done);
    },
};

const FAILURES = {
    storage: 'storage_failed',
    vaultFlag: 'storage_failed',
    keystore: 'biometric_failed',
    files: 'write_failed',
    'files.open': 'source_unreadable',
    'files.find': 'source_unreadable',
    source: 'source_unreadable',
    sink: 'disk_full',
    record: 'write_failed',
    share: 'save_failed',
    photos: 'save_failed',
};

/**
 * What outlives the app's process. `cache` maps a file's `<area>/<slot>` to `{ area, chunks, name }`,
 * and `records` does so for the entries' records, which are outside the cache. A `claimedSpace` is
 * reported as free whatever the `capacity`, as browsers do.
 */
export const newDisk = () => ({
    document: null,
    vaultFlag: false,
    keystore: null,
    cache: new Map(),
    records: new Map(),
    originals: new Map(),
    saved: [],
    shared: [],
    capacity: Infinity,
    nextKey: 0,
});

export const bytesOf = (file) => Buffer.concat(file.chunks);
export const cached = (disk, area) => [...disk.cache.values()].filter((file) => file.area === area);

export const holds = (disk, text) =>
    Boolean(disk.document?.includes(text)) ||
    [...disk.cache.values(), ...disk.records.values()].some((file) => bytesOf(file).includes(text));

/** A file as a picker gives it: the user's own, or with `owned` a copy that was handed over. */
export function addFile(disk, name, bytes, { owned = false, ...rest } = {}) {
    const file = { area: 'incoming', chunks: [Buffer.from(bytes)], name: 'copy' };
    const slot = `file-${disk.nextKey++}`;
    const uri = owned ? `incoming/${slot}` : slot;
    (owned ? disk.cache : disk.originals).set(uri, file);
    return {
        name,
        mime: null,
        size: bytesOf(file).length,
        uri,
        owned,
        ...(owned && { slot }),
        ...rest,
    };
}

const sizeOf = ({ chunks }) => chunks.reduce((sum, { length }) => sum + length, 0);

/** The bytes that the app's files take. */
export const usedOn = (disk) =>
    [...disk.cache.values(), ...disk.records.values()].reduce((sum, file) => sum + sizeOf(file), 0);

function filesOn(disk, call) {
    function requireRoom({ length }) {
        if (disk.capacity < Infinity && usedOn(disk) + length > disk.capacity)
            throw new CodedError('disk_full');
    }

    const areaOf = (uri) => uri?.split('/')[0];
    const placeOf = (area) => (area === 'entries' ? disk.records : disk.cache);
    const ownFile = (uri) => placeOf(areaOf(uri)).get(uri);
    const removeAt = (uri) => placeOf(areaOf(uri)).delete(uri);

    /** Calls for the entries' records have names of their own, such as 'record.create'. */
    const callFor = (area, name, work) =>
        call(area === 'entries' ? name.replace(/\w+/, 'record') : name, work);

    function put(area, chunks, slot = `file-${disk.nextKey++}`) {
        const uri = `${area}/${slot}`;
        if (ownFile(uri)) throw new CodedError('write_failed');
        placeOf(area).set(uri, { area, chunks, name: 'partial' });
        return uri;
    }

    /** Gives the file at `uri` this name, and returns it as an item. */
    function named(uri, name, mime = null) {
        if (!ownFile(uri)) throw new CodedError('write_failed');
        const size = sizeOf(Object.assign(ownFile(uri), { name }));
        return { name, mime, size, uri, slot: uri.split('/')[1], owned: true };
    }

    function open(item) {
        const file = ownFile(item.uri) ?? disk.originals.get(item.uri);
        if (!file) throw new CodedError('source_unreadable');
        const bytes = bytesOf(file);
        if (item.needsCopy) requireRoom(bytes);
        const staged = item.needsCopy && put('staging', [bytes]);
        const close = callFor(file.area, 'source.close', () => disk.cache.delete(staged));
        disk.onOpen?.(bytes);
        return {
            name: item.name,
            mime: item.mime,
            size: bytes.length,
            read: callFor(file.area, 'source.read', (offset, length) =>
                bytes.subarray(offset, offset + length),
            ),
            close: () => close().catch(() => {}),
        };
    }

    function create(area, slot) {
        const chunks = [];
        const uri = put(area, chunks, slot);
        return {
            append: callFor(area, 'sink.append', (bytes) => {
                requireRoom(bytes);
                chunks.push(Buffer.from(bytes));
            }),
            finish: callFor(area, 'sink.finish', (name, mime) => named(uri, name, mime)),
            discard: callFor(area, 'sink.discard', () => removeAt(uri)),
        };
    }

    function move({ uri, mime }, area, slot, name) {
        if (!ownFile(uri)) throw new CodedError('write_failed');
        const moved = named(put(area, ownFile(uri).chunks, slot), name, mime);
        removeAt(uri);
        return moved;
    }

    const slots = (area) =>
        [...placeOf(area).keys()].flatMap((uri) => (areaOf(uri) === area ? uri.split('/')[1] : []));

    function find(area, slot) {
        const uri = `${area}/${slot}`;
        return ownFile(uri) ? named(uri, ownFile(uri).name) : null;
    }

    const removeSlot = (area, slot) => removeAt(`${area}/${slot}`);

    const clear = (area) => slots(area).forEach((slot) => removeSlot(area, slot));

    const byArea =
        (name, work) =>
        (area, ...rest) =>
            callFor(area, name, work)(area, ...rest);

    return {
        open: (item) => callFor(areaOf(item.uri), 'files.open', open)(item),
        create: byArea('files.create', create),
        slots: byArea('files.slots', slots),
        find: byArea('files.find', find),
        clear: byArea('files.clear', clear),
        removeSlot: byArea('files.removeSlot', removeSlot),
        remove: call('files.remove', ({ uri, owned }) => owned && removeAt(uri)),
        rename: call('files.rename', ({ uri, mime }, name) => named(uri, name, mime)),
        move: call('files.move', move),
        peek: async ({ uri }, length) => bytesOf(disk.originals.get(uri)).subarray(0, length),
        clearLeftovers: call('files.clearLeftovers', () => {}),
        freeSpace: call(
            'files.freeSpace',
            () =>
                disk.claimedSpace ??
                (disk.capacity < Infinity ? Math.max(0, disk.capacity - usedOn(disk)) : null),
        ),
    };
}

/**
 * A device in memory, for one run of the app. Every storage, file and keystore call goes through
 * `device.intercept(name, perform, failure)`, which a test may replace.
 */
export function memoryDevice(disk, { realScrypt = false, lingerMs = 0 } = {}) {
    const listeners = new Set();
    let appState = 'active';

    const call =
        (name, work) =>
        async (...args) => {
            device.callCount += 1;
            const failure = FAILURES[name] ?? FAILURES[name.split('.')[0]];
            return device.intercept(name, () => work(...args), new CodedError(failure));
        };

    function contentOf({ name, uri }) {
        if (!disk.cache.has(uri)) throw new CodedError('save_failed');
        return { name, bytes: bytesOf(disk.cache.get(uri)) };
    }
    const save = (item) => disk.saved.push(contentOf(item));

    const device = {
        intercept: (name, perform) => perform(),
        callCount: 0,
        nextPick: [],
        shareOutcome: 'sent',
        saveOutcome: 'sent',
        setAppState(state) {
            appState = state;
            listeners.forEach((listener) => listener(state));
        },

        singleInstance: { claim() {} },
        engine: { load: () => nodeStyleEngine(realScrypt ? rememberingCrypto : cheapCrypto) },
        screen: { protect() {}, keepAwake: (on) => (device.awake = on) },
        arrivals: { subscribe: (listener) => (device.send = listener) },
        lifecycle: { current: () => appState, subscribe: (listener) => listeners.add(listener) },
        about: { platform: 'memory', version: '0' },
        clipboard: {},
        scanner: {},
        picker: { pick: async () => device.nextPick },
        files: filesOn(disk, call),
        storage: {
            read: call('storage.read', () => disk.document),
            remove: call('storage.remove', () => (disk.document = null)),
            write: call('storage.write', (text) => (disk.document = text)),
        },
        vaultFlag: {
            exists: call('vaultFlag.exists', () => disk.vaultFlag),
            set: call('vaultFlag.set', () => (disk.vaultFlag = true)),
            remove: call('vaultFlag.remove', () => (disk.vaultFlag = false)),
        },
        keystore: {
            isAvailable: async () => true,
            get: call('keystore.get', () => disk.keystore),
            set: call('keystore.set', (value) => (disk.keystore = value)),
            delete: call('keystore.delete', () => (disk.keystore = null)),
        },
        photos: { assetIdOf: () => null, forget() {}, save: call('photos.save', save) },
        share: {
            lingerMs,
            hasSheetFor: () => true,
            opensSheetToSave: true,
            files: call('share.files', (items) => {
                if (device.shareOutcome !== 'unsent') disk.shared.push(items.map(contentOf));
                return device.shareOutcome;
            }),
            async saveToFiles(items, onSaved, signal) {
                for (const item of items) {
                    if (signal?.aborted) return;
                    await call(
                        'share.save',
                        save,
                    )(item).then(() => onSaved(item, device.saveOutcome));
                }
            },
        },
    };
    return device;
}
