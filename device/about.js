import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

export default {
    platform: Platform.OS,
    version: Constants.expoConfig.version,
    languages: () => getLocales().map(({ languageTag }) => languageTag),
};
