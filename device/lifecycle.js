import { AppState } from 'react-native';

/** Before its first report, AppState holds null or 'unknown'. */
const known = (state) => (state === 'inactive' || state === 'background' ? state : 'active');

export default {
    current: () => known(AppState.currentState),

    subscribe(listener) {
        const subscription = AppState.addEventListener('change', (state) => listener(known(state)));
        return () => subscription?.remove();
    },
};
