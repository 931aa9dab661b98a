/** Turns on NativeWind's native runtime, which is off under Jest, and watches its classes. */
import 'react-native-css-interop/dist/runtime/components';

import { state } from './state';

const runtime = require('react-native-css-interop/dist/runtime/native/styles');

export function installStyles(sheet) {
    const { getStyle, injectData } = runtime;
    injectData(sheet);
    runtime.getStyle = (name, effect) => {
        const style = getStyle(name, effect);
        // A warning means that a property or a value was dropped, as one that phones lack.
        const isWhole = style && !style.warnings?.length;
        if (name && !isWhole && !name.startsWith('web:')) state.unstyledClasses.add(name);
        return style;
    };
}
