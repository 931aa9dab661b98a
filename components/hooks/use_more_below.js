import { useRef, useState } from 'react';

// Less than this is the padding under the last line, or rounding.
const SLACK = 4;

/** Whether a scroll view has content below what it shows, and the props that let it say so. */
export default function useMoreBelow() {
    const sizes = useRef({ content: 0, shown: Infinity, offset: 0 });
    const [hasMore, setHasMore] = useState(false);

    function note(change) {
        const { content, shown, offset } = Object.assign(sizes.current, change);
        setHasMore(content - shown - offset > SLACK);
    }

    const scrollProps = {
        onLayout: ({ nativeEvent }) => note({ shown: nativeEvent.layout.height }),
        onContentSizeChange: (_width, content) => note({ content }),
        onScroll: ({ nativeEvent }) => note({ offset: nativeEvent.contentOffset.y }),
    };
    return [hasMore, scrollProps];
}
