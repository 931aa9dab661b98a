import { addEventListener, clearInitialURL, getInitialURL, getLinkingURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';

import { copiedItem, droppedItem, inboxItems, isFileUri, sharedContent } from './items';
import { quietly } from '../failure';
import { appleInbox, duringHandover, isInAppleInbox } from '../disk/handover';
import lifecycle from '../lifecycle';

/** The link with which expo-sharing announces a share. */
const SHARE_SIGNAL = /^[^:]+:\/\/expo-sharing\/?$/;

const onIos = Platform.OS === 'ios';

function valueOr(fallback, ask) {
    try {
        return ask();
    } catch {
        return fallback;
    }
}

const waitingPayloads = () => valueOr([], getSharedPayloads);

const keyOf = (payloads) => JSON.stringify(payloads.map(({ value }) => value));

/**
 * Calls `listener({ items, texts })` with what other apps send, and returns a function that
 * unsubscribes. `onReceiving` is given true when copying starts, and false once `listener` has
 * everything.
 */
function subscribe(listener, onReceiving) {
    // The system can announce the same thing by a link and by the app's return, so its key is
    // remembered until it has been copied.
    const pending = new Set();
    let queue = Promise.resolve();
    let undelivered = 0;
    let subscribed = true;

    async function takeIn(key, work) {
        if (pending.has(key)) return;
        pending.add(key);
        const previous = queue;
        queue = duringHandover(() => previous.then(work).finally(() => pending.delete(key)));
        if (undelivered++ === 0) onReceiving?.(true);
        try {
            const arrival = await queue;
            if (subscribed && arrival.items.length + arrival.texts.length > 0) {
                await listener(arrival);
            }
        } finally {
            if (--undelivered === 0) onReceiving?.(false);
        }
    }

    /**
     * When several opened files start the app, iOS announces only one, so the whole inbox is taken.
     */
    function takeInbox() {
        if (valueOr([], appleInbox).length === 0) return;
        takeIn(Symbol('inbox'), async () => ({ items: await inboxItems(), texts: [] }));
    }

    function takeOpened(url) {
        if (!isFileUri(url ?? '')) return;
        if (getLinkingURL() === url) clearInitialURL();
        if (onIos && valueOr(false, () => isInAppleInbox(url))) takeInbox();
        else takeIn(url, async () => ({ items: [await copiedItem(url)], texts: [] }));
    }

    /** Takes what expo-sharing holds, and returns whether it held anything. */
    function takeShared() {
        const payloads = waitingPayloads();
        if (payloads.length === 0) return false;
        const key = keyOf(payloads);
        const isLatest = () => keyOf(waitingPayloads()) === key;
        takeIn(key, async () => {
            const content = await sharedContent(payloads, isLatest);
            // Clearing would also destroy a share that came meanwhile.
            await quietly(() => isLatest() && clearSharedPayloads());
            return content;
        });
        return true;
    }

    function reportIfDropped(url) {
        if (onIos || !SHARE_SIGNAL.test(url ?? '')) return;
        takeIn(url, () => ({ items: [droppedItem()], texts: [] }));
    }

    function takeWaiting() {
        takeOpened(getLinkingURL());
        return takeShared();
    }

    const links = addEventListener('url', ({ url }) => {
        takeOpened(url);
        if (!takeShared()) reportIfDropped(url);
    });
    // No link is sent when Android starts a new activity for a running app.
    const stopWatching = lifecycle.subscribe((state) => state === 'active' && takeWaiting());
    if (onIos) takeInbox();
    if (!takeWaiting()) quietly(getInitialURL).then(reportIfDropped);

    return () => {
        subscribed = false;
        links.remove();
        stopWatching();
    };
}

export default { subscribe };
