import nodeCrypto from 'node:crypto';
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

const FAILURES = {
    storage: 'storage_failed',
    vaultFlag: 'storage_failed',
    keystore: 'biometric_failed',
    files: 'write_failed',
    source: 'source_unreadable',
    sink: 'disk_full',
    record: 'write_failed',
    share: 'save_failed',
    photos: 'save_failed',
};

/**
 * What outlives the app's process. `cache` maps a file's key to `{ area, chunks, name }`, and
 * `records` does so for the job's record. A
 * `claimedSpace` is reported as free whatever the `capacity`, as browsers do.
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
    const file = { area: 'incoming', chunks: [Buffer.from(bytes)] };
    const uri = `file-${disk.nextKey++}`;
    (owned ? disk.cache : disk.originals).set(uri, file);
    return {
        name,
        mime: null,
        size: bytesOf(file).length,
        uri,
        owned,
        ...(owned && { slot: uri }),
        ...rest,
    };
}

function filesOn(disk, call) {
    const used = () =>
        [...disk.cache.values()]
            .flatMap(({ chunks }) => chunks)
            .reduce((sum, { length }) => sum + length, 0);

    function requireRoom({ length }) {
        if (disk.capacity < Infinity && used() + length > disk.capacity)
            throw new CodedError('disk_full');
    }

    const placeOf = (area) => (area === 'record' ? disk.records : disk.cache);

    /** Calls for the job's record have names of their own, such as 'record.create'. */
    const callFor = (area, name, work) =>
        call(area === 'record' ? name.replace(/\w+/, 'record') : name, work);

    function put(area, chunks) {
        const uri = `file-${disk.nextKey++}`;
        placeOf(area).set(uri, { area, chunks, name: 'partial' });
        return uri;
    }

    function ownedItem(uri, file) {
        const size = file.chunks.reduce((sum, { length }) => sum + length, 0);
        return { name: file.name, mime: null, size, uri, slot: uri, owned: true };
    }

    function open(item) {
        const file = [disk.cache, disk.originals, disk.records]
            .find((place) => place.has(item.uri))
            ?.get(item.uri);
        if (!file) throw new CodedError('source_unreadable');
        const bytes = bytesOf(file);
        if (item.needsCopy) requireRoom(bytes);
        const staged = item.needsCopy && put('staging', [bytes]);
        const close = callFor(file.area, 'source.close', () => disk.cache.delete(staged));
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

    function create(area) {
        const chunks = [];
        const uri = put(area, chunks);
        return {
            append: callFor(area, 'sink.append', (bytes) => {
                requireRoom(bytes);
                chunks.push(Buffer.from(bytes));
            }),
            finish: callFor(area, 'sink.finish', (name, mime) => {
                if (!placeOf(area).has(uri)) throw new CodedError('write_failed');
                return { ...ownedItem(uri, Object.assign(placeOf(area).get(uri), { name })), mime };
            }),
            discard: callFor(area, 'sink.discard', () => placeOf(area).delete(uri)),
        };
    }

    const entriesIn = (area) => [...placeOf(area)].filter(([, file]) => file.area === area);

    function clear(area, keptSlots = []) {
        for (const [uri] of entriesIn(area))
            if (!keptSlots.includes(uri)) placeOf(area).delete(uri);
    }

    const list = (area) =>
        entriesIn(area).map(([uri, file]) => ownedItem(uri, { name: 'copy', ...file }));

    const byArea =
        (name, work) =>
        (area, ...rest) =>
            callFor(area, name, work)(area, ...rest);

    return {
        open: (item) => callFor(disk.records.get(item.uri)?.area, 'files.open', open)(item),
        create: byArea('files.create', create),
        list: byArea('files.list', list),
        clear: byArea('files.clear', clear),
        remove: call('files.remove', ({ uri, owned }) => owned && disk.cache.delete(uri)),
        rename: call('files.rename', (item, name) => {
            if (!disk.cache.has(item.uri)) throw new CodedError('write_failed');
            disk.cache.get(item.uri).name = name;
            return { ...item, name };
        }),
        peek: async ({ uri }, length) => bytesOf(disk.originals.get(uri)).subarray(0, length),
        clearLeftovers: call('files.clearLeftovers', () => {}),
        freeSpace: call(
            'files.freeSpace',
            () => disk.claimedSpace ?? (disk.capacity < Infinity ? disk.capacity - used() : null),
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
        async (...args) =>
            device.intercept(
                name,
                () => work(...args),
                new CodedError(FAILURES[name.split('.')[0]]),
            );

    function contentOf({ name, uri }) {
        if (!disk.cache.has(uri)) throw new CodedError('save_failed');
        return { name, bytes: bytesOf(disk.cache.get(uri)) };
    }
    const save = (item) => disk.saved.push(contentOf(item));

    const device = {
        intercept: (name, perform) => perform(),
        nextPick: [],
        shareOutcome: 'sent',
        saveOutcome: 'sent',
        setAppState(state) {
            appState = state;
            listeners.forEach((listener) => listener(state));
        },

        singleInstance: { claim() {} },
        engine: { load: () => nodeStyleEngine(realScrypt ? nodeCrypto : cheapCrypto) },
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
