import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { failingAs } from '../failure';
import { typeOf } from '../../core/file_types.js';
import { adoptCopy, duringHandover, pathInAppleHome } from '../disk/handover';
import { askForLocation, withLocationWarning } from '../photos/location';

/** iOS hands over a copy inside the app's container; Android, the original's content:// URI. */
function pickedItem({ uri, name, mimeType, size, lastModified: modified }) {
    const described = { name, mime: mimeType ?? typeOf(name), size: size ?? null };
    if (Platform.OS === 'ios' && pathInAppleHome(uri) !== null) return adoptCopy(uri, described);
    return { ...described, uri, modified, owned: false, needsCopy: !uri.startsWith('file:') };
}

async function pickDocuments(multiple) {
    // The library's copy into the cache would block Android's UI thread, and iOS has made one
    // already.
    const options = { type: '*/*', multiple, copyToCacheDirectory: false };
    const { canceled, assets } = await getDocumentAsync(options);
    const items = [];
    for (const asset of canceled ? [] : assets) items.push(await pickedItem(asset));
    // A single pick is for a card or a backup, whose location does not matter.
    if (!multiple) return items;
    await askForLocation(items);
    return Promise.all(items.map((item) => withLocationWarning(item, item.uri)));
}

export default {
    pick: ({ multiple }) =>
        failingAs('pick_failed', () => duringHandover(() => pickDocuments(multiple))),
};
