import { View } from 'react-native';
import Icon from '../display/icon';

const ROUND = 'h-7 min-w-[28px] items-center justify-center rounded-full border-2 px-1';

/** Draws a round checkbox, whose parent takes the tap. Any `children` stand in place of its check. */
export default function TickRing({ filled, onPicture, children }) {
    const ring = onPicture ? 'border-onFill' : filled ? 'border-action' : 'border-outline';
    const fill = filled ? 'bg-action' : onPicture ? 'bg-black/30' : 'bg-transparent';
    const check = filled && <Icon name="check-bold" size={16} tone="onFill" />;
    return <View className={`${ROUND} ${ring} ${fill}`}>{children || check}</View>;
}
