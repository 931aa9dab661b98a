/**
 * The fake phone: iOS or Android, by the Jest project. setup.js installs it under the real
 * adapters and resets it before each test. It keeps the libraries' quirks, uses no timers, and
 * moves AppState as pickers and prompts do. Wrap what reaches a rendered app in `act`.
 * A test fails if a sheet, picker or system prompt is opened while a Modal is on screen, or if
 * a class that it draws gives no style on a phone.
 *
 *     import phone from '../fakes';
 *     phone.answer('pick', [phone.addDocument({ name: 'a.txt', bytes: 'hello' })]);
 *
 * Content (`bytes` is a string or bytes)
 *   addDocument({ name, bytes, mime?, streamed?, reportedSize?, unreadable?, local?, gps? })
 *                                  `gps` is the stretch of `bytes` that holds a location
 *   addAsset({ name, bytes, album?, seconds?, time?, live?, inCloud?, edited?, selected?,
 *              pathClosed?, width?, height? })
 *   edit(document | asset, bytes)  the original changes
 *   addSaved({ name, bytes })      a file already in the folder that the user saves to
 *   placeAppFile(path, bytes)      a file in the app's storage, by its path as in appFiles()
 *   removeAppFile(path)            the system takes back one file of the cache
 *
 * answer(question, value) queues the user's next reply; the usual one is first.
 *   'share'       'done' | 'cancel' | 'confirmed' | 'cancel activity' (Print is chosen, then left)
 *                 | 'Messages' | 'AirDrop' | 'Files' | 'Copy' | 'Print' | 'Telegram'
 *                 | 'cancel in Telegram' | 'cancel in Signal'. On iOS, 'done' is Mail.
 *   'pick'        [] (cancel) | documents
 *   'folder'      'grant' | 'cancel'             'biometric'  'accept' | 'cancel' | 'lockout'
 *   'permission'  'full' | 'limited' | 'denied'  'selection'  [] | assets to add when limited
 *
 * Events; a share or open-in sent before the app listens is the one that launches it
 *   share({ documents?, text? })   openIn(...documents | url)  scan(text)   setAppState(state)
 *   relaunch()                     ends the process, keeps the disk; pair with jest.resetModules
 *   emptyCache()                   the system takes back the app's cache, as it may on a full disk
 *   recreateActivity()             Android replaces the activity under a running app
 *
 * Conditions
 *   setPermission('photos' | 'photosAdd' | 'mediaLocation' | 'camera', level)
 *   setCapacity(bytes for the app)
 *   setBiometrics(enrolled)   invalidateKeystore()   setLanguages(tags)   setAndroidApi(level)
 *   setCloudFolder('refuses' | 'truncates')   what the folder saved into does with an append
 *   setCloudFolder('cuts')                    it truncates, and also cuts a long stream short
 *   fail(call, { skip?, error? })  the call throws once, after `skip` good ones
 *   hold(call)                     the next such call waits for the function that this returns
 *   hasReached(call)               whether the call that is to be held has come
 *   Calls that can be held: pick folder share permission selection biometric copy move resolve name
 *   query savePhoto freeSpace storageRead storageWrite keystoreGet keystoreSet keystoreDelete
 *   clip paste protect keepAwake isInCloud subtypes assetUri extractMotion list.
 *   Synchronous: create open read write delete saveCreate saveWrite saveStream.
 *
 * What happened
 *   appFiles()     [{ path, bytes }]: the app's container and, on iOS, its app group
 *   appHolds(text) whether the text is anywhere in those files or in AsyncStorage
 *   saved()  savedPhotos()         [{ name, bytes }] in the user's folder; added to the library
 *   shared         [{ files: [{ name, bytes, mime? }], title } | { text, title }]
 *   prompts        [{ kind, text? }]: biometric photos photosAdd mediaLocation camera share folder
 *                  settings
 *   requests       network use; calls: every native call, in order
 *   storage, secrets (Maps)   clipboard (settable)   screen { captureBlocked, blurred, awake }
 *   stalls         a whole file read on Android's one 'queue' for modules, or in the 'script'
 *   pathsParsed    how many File and Directory objects were made
 *   vibrations     openHandles     platform
 */
import {
    APP_GROUP,
    CACHE,
    childrenOf,
    deleteTree,
    formatDisk,
    HOME,
    isBelow,
    placeFile,
    toBytes,
} from './disk';
import { addDocument, edit, savedDocuments, saveDocument } from './documents';
import { addAsset } from './library';
import { openIn, sendShare } from './sharing';
import { emit, nativeError, resetProcess, resetState, setAppState, state } from './state';

const RECORDS = [
    'shared',
    'prompts',
    'requests',
    'calls',
    'stalls',
    'pathsParsed',
    'storage',
    'secrets',
    'clipboard',
    'screen',
    'vibrations',
    'openHandles',
];

const nameAndBytes = ({ name, bytes }) => ({ name, bytes });

function appFiles() {
    return [...state.files]
        .filter(([path]) => isBelow(path, HOME) || isBelow(path, APP_GROUP))
        .map(([path, { bytes }]) => ({
            path: path.replace(`${HOME}/`, '').replace(APP_GROUP, 'group'),
            bytes,
        }));
}

const phone = {
    platform: process.env.EXPO_OS,

    reset() {
        resetState();
        formatDisk();
    },
    relaunch: resetProcess,
    emptyCache: () => childrenOf(CACHE).forEach(deleteTree),
    recreateActivity() {
        setAppState('background');
        state.screen.captureBlocked = false;
        setAppState('active');
    },

    addDocument,
    addAsset,
    edit,
    addSaved: ({ name, bytes }) => saveDocument(name, undefined, bytes),
    placeAppFile(path, bytes) {
        const inGroup = path.startsWith('group/');
        placeFile(inGroup ? path.replace('group', APP_GROUP) : `${HOME}/${path}`, toBytes(bytes));
    },

    removeAppFile: (path) => deleteTree(`${HOME}/${path}`),
    answer: (question, value) => state.answers[question].push(value),
    share: sendShare,
    openIn,
    scan: (text) => emit('scan', text),
    setAppState,

    setPermission: (kind, level) => (state.permissions[kind] = level),
    setCapacity: (bytes) => (state.capacity = bytes),
    setCloudFolder: (way) => (state.cloudFolder = way),
    setBiometrics: (enrolled) => (state.biometrics = enrolled),
    invalidateKeystore: () => state.secrets.clear(),
    setLanguages: (tags) => (state.languages = tags),
    setAndroidApi: (level) => (state.androidApi = level),
    fail(name, { skip = 0, error = nativeError('Raw system text') } = {}) {
        state.faults.set(name, { skip, error });
    },
    hold(name) {
        let release;
        state.holds.set(name, new Promise((resolve) => (release = resolve)));
        return release;
    },
    hasReached: (name) => !state.holds.has(name),

    appFiles,
    appHolds: (text) =>
        [...appFiles().map(({ bytes }) => bytes), ...state.storage.values()].some((content) =>
            Buffer.from(content).includes(text),
        ),
    saved: () => savedDocuments().map(nameAndBytes),
    savedPhotos: () => state.assets.filter(({ saved }) => saved).map(nameAndBytes),
};

for (const name of RECORDS) {
    Object.defineProperty(phone, name, {
        get: () => state[name],
        set: (value) => (state[name] = value),
    });
}

export default phone;
