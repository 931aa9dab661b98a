import { createContext, useCallback, useRef } from 'react';
import { ScrollView } from 'react-native';

const MARGIN = 12;

/** `reveal(view)` scrolls the nearest `Scroller` just far enough to show that view. */
export const RevealContext = createContext(() => {});

export default function Scroller({ children, onScroll, ...props }) {
    const scroller = useRef(null);
    const offset = useRef(0);

    const reveal = useCallback((view) => {
        view.measureInWindow((_x, top, _width, height) => {
            scroller.current
                ?.getNativeScrollRef()
                .measureInWindow((_left, start, _across, room) => {
                    const above = top - MARGIN - start;
                    const below = top + height + MARGIN - (start + room);
                    const by = Math.min(above, Math.max(below, 0));
                    if (by)
                        scroller.current?.scrollTo({
                            y: Math.max(0, offset.current + by),
                            animated: false,
                        });
                });
        });
    }, []);

    return (
        <ScrollView
            ref={scroller}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={16}
            onScroll={(event) => {
                offset.current = event.nativeEvent.contentOffset.y;
                onScroll?.(event);
            }}
            {...props}
        >
            <RevealContext.Provider value={reveal}>{children}</RevealContext.Provider>
        </ScrollView>
    );
}
