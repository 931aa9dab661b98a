import { getDocumentAsync } from 'expo-document-picker';
import { failingAs } from '../failure';
import { recognise } from './items';

/** Opens the browser's file dialog, and resolves to no files if it is cancelled. */
export const chooseFiles = (options) =>
    failingAs('pick_failed', async () => {
        const { assets } = await getDocumentAsync({ ...options, base64: false });
        assets?.forEach(({ uri }) => URL.revokeObjectURL(uri));
        const files = (assets ?? []).map(({ file }) => file);
        await recognise(files);
        return files;
    });
