import { createContext, useCallback, useRef } from 'react';
import { ScrollView } from 'react-native';

const MARGIN = 12;

// Less than this is the padding under the last line, or rounding.
const SLACK = 4;

/** `reveal(view)` scrolls the nearest `Scroller` just far enough to show that view. */
export const RevealContext = createContext(() => {});

/** Tells `onMoreBelow` whether it has content below what it shows. */
export default function Scroller({ children, onMoreBelow, ...props }) {
    const scroller = useRef(null);
    const sizes = useRef({ content: 0, shown: Infinity, offset: 0 });

    function note(change) {
        const { content, shown, offset } = Object.assign(sizes.current, change);
        onMoreBelow?.(content - shown - offset > SLACK);
    }

    const reveal = useCallback((view) => {
        view.measureInWindow((_x, top, _width, height) => {
            scroller.current
                ?.getNativeScrollRef()
                .measureInWindow((_left, start, _across, room) => {
                    const above = top - MARGIN - start;
                    const below = top + height + MARGIN - (start + room);
                    const by = Math.min(above, Math.max(below, 0));
                    const y = Math.max(0, sizes.current.offset + by);
                    if (by) scroller.current?.scrollTo({ y, animated: false });
                });
        });
    }, []);

    return (
        <ScrollView
            ref={scroller}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={16}
            onLayout={({ nativeEvent }) => note({ shown: nativeEvent.layout.height })}
            onContentSizeChange={(_width, content) => note({ content })}
            onScroll={({ nativeEvent }) => note({ offset: nativeEvent.contentOffset.y })}
            {...props}
        >
            <RevealContext.Provider value={reveal}>{children}</RevealContext.Provider>
        </ScrollView>
    );
}
