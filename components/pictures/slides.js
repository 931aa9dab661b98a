import { useEffect, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Slide from './slide';
import { pictureKey } from './use_picture';

const GAP = 16;
const SLIDE_MS = 180;
const SWIPE_DISTANCE = 60;
// A flick counts for as far as it would go in this many seconds.
const FLICK_SECONDS = 0.1;
const WHEEL_TO_DOUBLE = 300;

/** Puts the slide numbered `at` in its place. Each moves by itself: Android takes no touch outside a parent. */
function Placed({ at, position, dragged, pitch, children }) {
    const shifted = useAnimatedStyle(() => ({
        transform: [{ translateX: (at - position.get() + dragged.get()) * pitch }],
    }));
    return <Animated.View style={[StyleSheet.absoluteFill, shifted]}>{children}</Animated.View>;
}

/**
 * The item at `index` and its two neighbours, side by side. A swipe calls `onStep(1 or -1)`, and
 * `current` is given the ref of the `Slide` in view.
 *
 * The zoom library's own Gallery is not used: it cannot be zoomed by a wheel or a button, and it
 * drops a swipe that starts while the last one is still sliding.
 */
export default function Slides({ items, index, current, onStep }) {
    const { width, height } = useWindowDimensions();
    const [{ x, y, ...stage }, setLayout] = useState({ x: 0, y: 0, width, height });
    const pitch = stage.width + GAP;
    // Both are counted in slides.
    const position = useSharedValue(index);
    const dragged = useSharedValue(0);
    const first = Math.max(0, index - 1);

    useEffect(() => {
        position.set(withTiming(index, { duration: SLIDE_MS }));
    }, [position, index]);

    function follow(pastEdge) {
        'worklet';
        dragged.set(pastEdge / pitch);
    }

    function release({ translationX, translationY, velocityX }) {
        const pastEdge = dragged.get() * pitch;
        const towards = Math.sign(pastEdge);
        const isSideways = Math.abs(translationX) > Math.abs(translationY);
        // Speed only adds: a finger that slows down can be reported as moving backwards.
        const reach = Math.abs(pastEdge) + Math.max(0, towards * velocityX) * FLICK_SECONDS;
        dragged.set(withTiming(0, { duration: SLIDE_MS }));
        if (isSideways && reach > SWIPE_DISTANCE) onStep(-towards);
    }

    const onWheel = ({ deltaY, clientX, clientY }) =>
        current.current.zoomBy(2 ** (-deltaY / WHEEL_TO_DOUBLE), {
            x: clientX - x - stage.width / 2,
            y: clientY - y - stage.height / 2,
        });

    return (
        <View
            testID="slides"
            className="flex-1 overflow-hidden"
            onWheel={onWheel}
            onLayout={({ nativeEvent: { layout } }) =>
                layout.width &&
                layout.height &&
                setLayout({ x: layout.x, y: layout.y, width: layout.width, height: layout.height })
            }
        >
            {items.slice(first, index + 2).map((item, offset) => (
                <Placed
                    key={pictureKey(item)}
                    at={first + offset}
                    {...{ position, dragged, pitch }}
                >
                    <Slide
                        ref={first + offset === index ? current : null}
                        item={item}
                        stage={stage}
                        isCurrent={first + offset === index}
                        onOverPanning={follow}
                        onPanEnd={release}
                    />
                </Placed>
            ))}
        </View>
    );
}
