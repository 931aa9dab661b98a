import { TouchableOpacity } from 'react-native';
import { GLOW } from '../../theme/layout';
import Icon from '../layout/icon';
import Label from '../layout/label';
import Spinner from '../layout/spinner';

const KINDS = {
    main: { box: 'rounded-xl bg-action px-4', tone: 'onFill' },
    quiet: { box: 'rounded-xl border border-line bg-quiet px-4', tone: 'ink' },
    danger: { box: 'rounded-xl bg-danger px-4', tone: 'onFill' },
    glow: { box: 'rounded-2xl bg-glow px-4', tone: 'onGlow' },
    link: { box: 'px-2', tone: 'accent' },
};

export default function Button({ label, icon, kind = 'main', busy, disabled, onPress, grow }) {
    const { box, tone } = KINDS[kind];
    const layout = 'min-h-[48px] max-w-full flex-row items-center justify-center gap-2 py-2';
    return (
        <TouchableOpacity
            accessibilityRole="button"
            aria-label={label}
            aria-busy={Boolean(busy)}
            disabled={Boolean(disabled || busy)}
            onPress={() => onPress()}
            className={`${layout} ${box} ${grow ? 'grow' : ''}`}
            style={[kind === 'glow' && GLOW, { opacity: disabled ? 0.45 : 1 }]}
        >
            {busy ? <Spinner tone={tone} /> : icon && <Icon name={icon} size={20} tone={tone} />}
            <Label kind="strong" tone={tone} className="shrink text-center">
                {label}
            </Label>
        </TouchableOpacity>
    );
}
