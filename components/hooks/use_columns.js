import { useWindowDimensions } from 'react-native';
import { PADDED_WIDE_COLUMN } from '../../theme/layout';

/** How many columns of at least `least` fit a padded wide page, `gap` apart, and how wide each is. */
export default function useColumns(least = 320, gap = 8) {
    const { width, fontScale } = useWindowDimensions();
    const { maxWidth, padding } = PADDED_WIDE_COLUMN;
    const room = Math.min(width, maxWidth) - 2 * padding + gap;
    const columns = Math.max(1, Math.floor(room / (least * Math.max(1, fontScale) + gap)));
    return { columns, width: Math.floor(room / columns) - gap };
}
