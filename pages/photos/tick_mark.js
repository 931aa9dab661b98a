import { View } from 'react-native';

const ROUND = 'h-7 min-w-[28px] items-center justify-center rounded-full border-2 px-1';

/** The ring of a tile or a day, filled once it is ticked. */
export default function TickMark({ filled, onPicture, children }) {
    const ring = onPicture ? 'border-onFill' : filled ? 'border-action' : 'border-outline';
    const fill = filled ? 'bg-action' : onPicture ? 'bg-black/30' : 'bg-transparent';
    return <View className={`${ROUND} ${ring} ${fill}`}>{children}</View>;
}
