import { useId, useRef } from 'react';
import { TouchableOpacity } from 'react-native';

const SOON_MS = 500;
const NEAR = 40;

// Pressing one of these moves nothing, so a quick second touch on the same kind is deliberate.
const STAYING_ROLES = ['checkbox', 'switch', 'tab'];

let lastPress = null;

// The event's own clock: drawing a new screen can hold a touch up for longer than `SOON_MS`.
const timeOf = ({ nativeEvent }) => nativeEvent.timestamp ?? nativeEvent.timeStamp;

/** Where and when a finger or mouse let go. The keyboard and screen readers press nowhere. */
function touchOf(event, group) {
    const { pageX, pageY, detail } = event?.nativeEvent ?? {};
    return pageX === undefined || detail === 0
        ? null
        : { pageX, pageY, group, time: timeOf(event) };
}

function isDoubleTap(first, second, downAt) {
    if (first.group && first.group === second.group) return false;
    const began = downAt > first.time ? downAt : second.time;
    const distance = Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY);
    return began - first.time < SOON_MS && distance < NEAR;
}

/**
 * Everything that can be pressed. The second half of a double tap does nothing, whatever has come
 * under the finger by then. A `repeatable` button stays in place and may be pressed again at once.
 */
export default function Touchable({ onPress, repeatable, ...props }) {
    const downAt = useRef(0);
    const id = useId();
    const group = repeatable ? id : STAYING_ROLES.find((role) => role === props.accessibilityRole);

    function press(event) {
        const touch = touchOf(event, group);
        if (touch && lastPress && isDoubleTap(lastPress, touch, downAt.current)) return;
        lastPress = touch;
        onPress();
    }

    // react-native-web lets Space press only buttons.
    function pressBySpace(event) {
        if (event.key !== ' ' || props.accessibilityRole === 'button') return;
        event.preventDefault();
        if (!event.repeat) onPress();
    }

    return (
        <TouchableOpacity
            activeOpacity={0.55}
            {...props}
            onPressIn={(event) => {
                downAt.current = timeOf(event);
            }}
            onKeyDownCapture={pressBySpace}
            onPress={press}
        />
    );
}
