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
