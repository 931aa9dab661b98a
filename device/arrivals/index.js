import { addEventListener, clearInitialURL, getInitialURL, getLinkingURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';

import { droppedItem, isFileUri, openedItem, sharedContent } from './items';
import { quietly } from '../failure';
import { duringHandover } from './handover';
import lifecycle from '../lifecycle';

/** The link with which expo-sharing announces a share. */
const SHARE_SIGNAL = /^[^:]+:\/\/expo-sharing\/?$/;

function waitingPayloads() {
    try {
        return getSharedPayloads();
    } catch {
        return [];
    }
}

const keyOf = (payloads) => JSON.stringify(payloads.map(({ value }) => value));

function subscribe(listener) {
    // One arrival is announced in several ways, so each is remembered until it has been taken in.
    const pending = new Set();
    let queue = Promise.resolve();
    let subscribed = true;

    function takeIn(key, work) {
        if (pending.has(key)) return;
        pending.add(key);
        const previous = queue;
        queue = duringHandover(() => previous.then(work).finally(() => pending.delete(key)));
        queue.then((arrival) => subscribed && listener(arrival));
    }

    function takeOpened(url) {
        if (!isFileUri(url ?? '')) return;
        takeIn(url, async () => {
            const item = await openedItem(url);
            await quietly(() => getLinkingURL() === url && clearInitialURL());
            return { items: [item], texts: [] };
        });
    }

    /** Returns whether the library held anything. */
    function takeShared() {
        const payloads = waitingPayloads();
        if (payloads.length === 0) return false;
        const key = keyOf(payloads);
        const isLatest = () => keyOf(waitingPayloads()) === key;
        takeIn(key, async () => {
            const content = await sharedContent(payloads, isLatest());
            // Clearing would also destroy a share that came meanwhile.
            await quietly(() => isLatest() && clearSharedPayloads());
            return content;
        });
        return true;
    }

    function reportIfDropped(url) {
        if (Platform.OS !== 'android' || !SHARE_SIGNAL.test(url ?? '')) return;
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
    if (!takeWaiting()) quietly(getInitialURL).then(reportIfDropped);

    return () => {
        subscribed = false;
        links.remove();
        stopWatching();
    };
}

export default { subscribe };
