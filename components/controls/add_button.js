import { PADDED_COLUMN } from '../../theme/layout';
import Icon from '../display/icon';
import Touchable from './touchable';

/** The content style of a list under the button, which lets its last row scroll clear of it. */
export const LIST_UNDER_BUTTON = { ...PADDED_COLUMN, gap: 8, paddingBottom: 104 };

export default function AddButton({ label, onPress }) {
    return (
        <Touchable
            accessibilityRole="button"
            aria-label={label}
            onPress={onPress}
            className="absolute bottom-6 right-4 h-16 w-16 items-center justify-center rounded-full bg-action"
        >
            <Icon name="plus" size={32} tone="onFill" />
        </Touchable>
    );
}
