import { Asset } from 'expo-asset';
import { prepareZXingModule } from 'barcode-detector';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

let loading;

/** Points the camera module's QR decoder at our own copy; by default it comes from a CDN. */
export default function prepareDecoder() {
    const locateFile = () => Asset.fromModule(decoder).uri;
    loading ??= prepareZXingModule({ overrides: { locateFile }, fireImmediately: true });
    return loading;
}
