import { View } from 'react-native';

/** Wraps the screen under a `Viewer`, and keeps screen readers and the keyboard out of it meanwhile. */
export default function BehindViewer({ isCovered, children }) {
    return (
        <View collapsable={false} aria-hidden={isCovered} inert={isCovered} className="flex-1">
            {children}
        </View>
    );
}
