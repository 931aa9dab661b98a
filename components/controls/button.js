import { GLOW } from '../../theme/layout';
import Icon from '../display/icon';
import Label from '../display/label';
import Spinner from '../display/spinner';
import Touchable from './touchable';

const KINDS = {
    main: { box: 'rounded-xl bg-action', tone: 'onFill' },
    quiet: { box: 'rounded-xl border border-quietLine bg-quiet', tone: 'onQuiet' },
    danger: { box: 'rounded-xl bg-danger', tone: 'onFill' },
    glow: { box: 'rounded-2xl bg-glow', tone: 'onGlow' },
    link: { box: '', tone: 'accent' },
};

const longestWordOf = (text) => Math.max(...text.split(' ').map((word) => word.length));

/** About how many letters wide `text` must be to fit two lines with no word broken. */
const breadthOf = (text) => Math.max(6, text.length / 2.2, longestWordOf(text));

/** Short words wrap before they reach the edge. A long one needs a narrow phone's whole button. */
const paddingFor = (text) =>
    longestWordOf(text) < breadthOf(text) ? 'px-1.5' : 'min-[390px]:px-1';

/**
 * A `compact` button has its icon over small words and as much of its row as they need, so that
 * four fit a narrow footer. `description` is read out in place of a terse `label`.
 */
export default function Button(props) {
    const {
        label,
        description,
        icon,
        kind = 'main',
        busy,
        disabled,
        onPress,
        grow,
        compact,
    } = props;
    const { box, tone } = KINDS[kind];
    const full = `flex-row gap-2 py-2 ${kind === 'link' ? 'px-2' : 'px-4'} ${grow ? 'grow' : ''}`;
    const layout = compact ? `basis-0 gap-0.5 py-1 ${paddingFor(label)}` : full;
    return (
        <Touchable
            accessibilityRole="button"
            aria-label={description ?? label}
            aria-busy={Boolean(busy)}
            disabled={Boolean(disabled || busy)}
            onPress={onPress}
            className={`min-h-[48px] min-w-[48px] max-w-full items-center justify-center ${layout} ${box}`}
            style={[
                kind === 'glow' && GLOW,
                compact && { flexGrow: breadthOf(label) },
                { opacity: disabled ? 0.45 : 1 },
            ]}
        >
            {busy ? <Spinner tone={tone} /> : icon && <Icon name={icon} size={20} tone={tone} />}
            <Label
                kind={compact ? 'caption' : 'strong'}
                tone={tone}
                maxFontSizeMultiplier={compact ? 1.4 : undefined}
                className="shrink text-center"
            >
                {label}
            </Label>
        </Touchable>
    );
}
