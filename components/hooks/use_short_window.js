import { useWindowDimensions } from 'react-native';

/** Whether the window is as short as a small phone's, where every line counts. */
export default function useShortWindow() {
    return useWindowDimensions().height < 700;
}
