import Icon from '../display/icon';
import Touchable from './touchable';

export default function IconButton({ icon, label, tone, size, ...props }) {
    return (
        <Touchable
            accessibilityRole="button"
            aria-label={label}
            {...props}
            className="h-11 w-11 items-center justify-center"
        >
            <Icon name={icon} tone={tone} size={size} />
        </Touchable>
    );
}
