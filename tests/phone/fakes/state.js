/** Everything that the fake phone remembers, and the hooks that every fake call passes through. */
export const isIos = process.env.EXPO_OS === 'ios';

export const APP_ID = 'org.offlinefileencryption.app';
export const SHARE_LINK = 'offline-file-encryption://expo-sharing';

export const state = {};

/** What ends with the app's process. */
export function resetProcess() {
    Object.assign(state, {
        appState: 'active',
        listeners: { appState: new Set(), url: new Set(), library: new Set(), scan: new Set() },
        launchUrl: null,
        linkingUrl: null,
        holds: new Map(),
        storageMemory: new Map(),
        openHandles: 0,
        picking: false,
        modals: new Set(),
        screen: { captureBlocked: false, captureKeys: new Set(), blurred: false, awake: false },
    });
    if (!isIos) state.payloads = [];
}

export function resetState() {
    Object.assign(state, {
        lastId: 0,
        androidApi: 35,
        capacity: 64 * 2 ** 30,
        files: new Map(),
        folders: new Set(),
        documents: new Map(),
        assets: [],
        payloads: [],
        permissions: {
            photos: 'undetermined',
            photosAdd: 'undetermined',
            mediaLocation: 'undetermined',
            camera: 'undetermined',
        },
        biometrics: true,
        secrets: new Map(),
        storage: new Map(),
        clipboard: '',
        languages: ['en-US'],
        answers: { pick: [], folder: [], share: [], permission: [], selection: [], biometric: [] },
        faults: new Map(),
        calls: [],
        stalls: [],
        shownOverModal: [],
        unstyledClasses: new Set(),
        pathsParsed: 0,
        cloudFolder: null,
        shared: [],
        prompts: [],
        requests: [],
        vibrations: 0,
    });
    resetProcess();
}

export const nextId = () => ++state.lastId;

export const nativeError = (message, code = 'ERR_UNEXPECTED') =>
    Object.assign(new Error(message), { code });

export const answerTo = (question, usual) => state.answers[question].shift() ?? usual;

export function listen(event, listener) {
    const listeners = state.listeners[event];
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
}

export const emit = (event, value) => [...state.listeners[event]].forEach((call) => call(value));

export function setAppState(next) {
    if (state.appState === next) return;
    state.appState = next;
    emit('appState', next);
}

/** Logs a native call, and throws if a fault was planned for it. */
export function call(name) {
    state.calls.push(name);
    const fault = state.faults.get(name);
    if (!fault || fault.skip-- > 0) return;
    state.faults.delete(name);
    throw fault.error;
}

/** As `call`, for one that is asynchronous and so can be held. */
export async function asyncCall(name) {
    const hold = state.holds.get(name);
    state.holds.delete(name);
    await hold;
    call(name);
}

/** A system screen over the app, which is in the state `covered` (if any) meanwhile. */
export async function systemScreen(name, covered) {
    if (state.modals.size > 0) state.shownOverModal.push(name);
    if (covered) setAppState(covered);
    try {
        await asyncCall(name);
    } finally {
        if (covered) setAppState('active');
    }
}

/** Pickers and share sheets pause the app on Android only. */
export const sheet = (name) => systemScreen(name, isIos ? null : 'background');

export async function permissionDialog(kind) {
    state.prompts.push({ kind });
    await systemScreen('permission', isIos ? 'inactive' : 'background');
    return answerTo('permission', 'full');
}

/** Android grants this with the photo library, or by itself. */
export const maySeeLocation = () =>
    state.permissions.mediaLocation === 'full' ||
    ['full', 'limited'].includes(state.permissions.photos);
