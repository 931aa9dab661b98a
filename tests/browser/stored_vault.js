/** The vault's text in a page's IndexedDB, once the app has started there. */

/** Runs in the page. */
function call([method, ...args]) {
    return new Promise((resolve, reject) => {
        const opening = indexedDB.open('vault');
        opening.onsuccess = () => {
            const transaction = opening.result.transaction('documents', 'readwrite');
            const request = transaction.objectStore('documents')[method](...args);
            transaction.oncomplete = () => resolve(request.result ?? null);
            transaction.onabort = () => reject(transaction.error);
            opening.result.close();
        };
    });
}

export const readVault = (page) => page.evaluate(call, ['get', 'vault']);

/** Null removes it. The app sees the change after a reload. */
export const writeVault = (page, text) =>
    page.evaluate(call, text === null ? ['delete', 'vault'] : ['put', text, 'vault']);

/** Runs in the page. A transaction lasts for as long as it has a request. */
function occupy() {
    return new Promise((resolve) => {
        const opening = indexedDB.open('vault');
        opening.onsuccess = () => {
            const store = opening.result.transaction('documents').objectStore('documents');
            const hold = { lasts: true };
            const ask = () => hold.lasts && (store.count().onsuccess = ask);
            ask();
            opening.result.close();
            resolve(hold);
        };
    });
}

/** Runs `task`, during which no write of the vault can end. */
export async function whileWritesWait(page, task) {
    const hold = await page.evaluateHandle(occupy);
    await task();
    await hold.evaluate((held) => (held.lasts = false));
}
