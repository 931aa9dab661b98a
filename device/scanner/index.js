import { Camera } from 'expo-camera';

import { quietly } from '../failure';
import prepareDecoder from './decoder';

export default {
    async requestAccess() {
        await prepareDecoder();
        return (await Camera.requestCameraPermissionsAsync()).granted;
    },

    isAllowed: async () => Boolean((await quietly(Camera.getCameraPermissionsAsync))?.granted),
};
