/** quick-crypto, and Nitro with the native objects behind it, on node:crypto. */
import nodeCrypto from 'node:crypto';
import { isArrayBuffer } from 'node:util/types';

import { x25519 } from '@noble/curves/ed25519.js';

const REGISTRY = 'react-native/Libraries/TurboModule/TurboModuleRegistry';

/** Native code takes whole buffers and no views, and has read them by the time that it returns. */
function taken(buffer) {
    if (!isArrayBuffer(buffer)) throw new Error('Object is not an ArrayBuffer');
    return Buffer.from(buffer.slice(0));
}

const given = (bytes) => new Uint8Array(bytes).buffer;

function createCipher({ isCipher, cipherType, cipherKey, iv }) {
    // With no tag length, Node takes short tags, as quick-crypto does with one.
    const create = isCipher ? nodeCrypto.createCipheriv : nodeCrypto.createDecipheriv;
    let cipher = create(cipherType, taken(cipherKey), taken(iv));
    return {
        setAAD: (data) => Boolean(cipher.setAAD(taken(data))),
        setAuthTag: (tag) => Boolean(cipher.setAuthTag(taken(tag))),
        update: (data) => given(cipher.update(taken(data))),
        final: () => given(cipher.final()),
        getAuthTag: () => given(cipher.getAuthTag()),
        // As on any Nitro object, every later call throws.
        dispose() {
            cipher = null;
        },
        /** For tests; Nitro has no such call. */
        isDisposed: () => cipher === null,
    };
}

const HYBRID_OBJECTS = {
    CipherFactory: () => ({ createCipher }),
    EdKeyPair: () => ({
        setCurve() {},
        diffieHellman: (secret, point) =>
            given(x25519.getSharedSecret(taken(secret), taken(point))),
    }),
    Hash() {
        let hash;
        return {
            createHash(algorithm) {
                hash = nodeCrypto.createHash(algorithm);
            },
            update(data) {
                hash.update(taken(data));
            },
            digest: () => given(hash.digest()),
        };
    },
};

export const NitroModules = {
    createHybridObject: (name) => HYBRID_OBJECTS[name](),
    // Its memory is not zeroed.
    createNativeArrayBuffer: (size) => new Uint8Array(size).fill(0xa5).buffer,
};

export const quickCrypto = { ...nodeCrypto };

let linkedModules;

/** Makes the libraries loadable, and the `linked` native modules known to React Native. */
export function installQuickCrypto(linked = ['NitroModules', 'QuickBase64']) {
    linkedModules = linked;
    jest.doMock('react-native-quick-crypto', () => ({ __esModule: true, default: quickCrypto }));
    jest.doMock('react-native-nitro-modules', () => ({ NitroModules }));
    jest.doMock(REGISTRY, () => {
        const actual = jest.requireActual(REGISTRY);
        return { ...actual, get: (name) => (linkedModules.includes(name) ? {} : actual.get(name)) };
    });
}
