import { Camera } from 'expo-camera';

import { failingAs, quietly } from '../failure';
import { decodePicture, prepareDecoder } from './decoder';

export default {
    async requestAccess() {
        await prepareDecoder();
        return (await Camera.requestCameraPermissionsAsync()).granted;
    },

    isAllowed: async () => Boolean((await quietly(Camera.getCameraPermissionsAsync))?.granted),

    /**
     * The text of each QR code in an item. Its picture is decoded whole: measure it first. Android
     * refuses without Google Play services, which the camera does not need.
     */
    codesIn: (item) =>
        failingAs('scan_failed', async () => (await decodePicture(item)).filter(Boolean)),
};
