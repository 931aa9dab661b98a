import { StackActions, useNavigation, useRoute } from '@react-navigation/native';

/**
 * Closes this screen, and no other. When slow work ends, the user may have gone back already, and
 * `goBack` would close whatever is on top by then.
 */
export default function useClose() {
    const navigation = useNavigation();
    const { key } = useRoute();
    return () =>
        navigation.dispatch({
            ...StackActions.pop(),
            source: key,
            target: navigation.getState().key,
        });
}
