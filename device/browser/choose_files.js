import { failingAs } from '../failure';
import { recognise } from './items';

/** Not expo-document-picker's, which makes an address for every file while the frame waits. */
function askForFiles({ type, multiple }) {
    const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: [type].flat().join(','),
        multiple,
        hidden: true,
    });
    return new Promise((resolve) => {
        input.onchange = input.oncancel = () => resolve([...input.files]);
        document.body.appendChild(input).click();
    }).finally(() => input.remove());
}

/** Opens the browser's file dialog, and resolves to no files if it is cancelled. */
export const chooseFiles = (options) =>
    failingAs('pick_failed', async () => {
        const files = await askForFiles(options);
        await recognise(files);
        return files;
    });
