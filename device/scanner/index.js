import { Camera } from 'expo-camera';

import { failingAs, quietly } from '../failure';
import { decodePicture, prepareDecoder } from './decoder';

export default {
    async requestAccess() {
        await prepareDecoder();
        return (await Camera.requestCameraPermissionsAsync()).granted;
    },

    isAllowed: async () => Boolean((await quietly(Camera.getCameraPermissionsAsync))?.granted),

    /** The text of each QR code in an item. Its picture is decoded whole: measure it first. */
    codesIn: (item) =>
        failingAs('no_code', async () => (await decodePicture(item)).filter(Boolean)),
};
