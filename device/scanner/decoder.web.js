import { Asset } from 'expo-asset';
import { BarcodeDetector, prepareZXingModule } from 'barcode-detector';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

let loading;

/** Points the camera module's QR decoder at our own copy; by default it comes from a CDN. */
export function prepareDecoder() {
    const locateFile = () => Asset.fromModule(decoder).uri;
    loading ??= prepareZXingModule({ overrides: { locateFile }, fireImmediately: true });
    return loading;
}

export async function decodePicture({ file }) {
    await prepareDecoder();
    const codes = await new BarcodeDetector({ formats: ['qr_code'] }).detect(file);
    return codes.map(({ rawValue }) => rawValue);
}
