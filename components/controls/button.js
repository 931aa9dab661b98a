import { View } from 'react-native';
import { GLOW } from '../../theme/layout';
import Icon from '../display/icon';
import Label from '../display/label';
import Spinner from '../display/spinner';
import { useWords } from '../hooks/app_context';
import Touchable from './touchable';

const KINDS = {
    main: { box: 'rounded-xl bg-action', tone: 'onFill' },
    quiet: { box: 'rounded-xl border border-quietLine bg-quiet', tone: 'onQuiet' },
    danger: { box: 'rounded-xl bg-danger', tone: 'onFill' },
    glow: { box: 'rounded-2xl bg-glow', tone: 'onGlow' },
    link: { box: '', tone: 'accent' },
};

const SMALL_WORDS = { kind: 'caption', maxFontSizeMultiplier: 1.4 };

// Japanese and Chinese have no spaces, and may break anywhere. Their quotation marks are the best place.
const QUOTE_EDGE = /」|[\u4e00-\u9fff](?=“)/;
const DOUBLE_WIDTH = /[\u3000-\u9fff]/g;

const longestWordOf = (text) =>
    Math.max(...text.split(/\s/).map((word) => word.replace(DOUBLE_WIDTH, '..').length));

/** About how many letters wide `text` must be to fit two lines with no word broken. */
const breadthOf = (text) => Math.max(6, text.length / 2.2, longestWordOf(text));

/** Short words wrap before they reach the edge. A long one needs a narrow phone's whole button. */
const paddingFor = (text) =>
    longestWordOf(text) < breadthOf(text) ? 'px-1.5' : 'min-[390px]:px-1';

/**
 * A `compact` button has its icon over small words and as much of its row as they need, so that
 * four fit a narrow footer. A `count` stands beside the icon, where it cannot change how they wrap.
 */
export default function Button(props) {
    const { label, count, icon, kind = 'main', busy, disabled, onPress, grow, compact } = props;
    const { t } = useWords();
    const text = compact ? label.replace(QUOTE_EDGE, '$&\n') : label;
    const { box, tone } = KINDS[kind];
    const lettering = compact ? { tone, ...SMALL_WORDS } : { tone, kind: 'strong' };
    const full = `flex-row gap-2 py-2 ${kind === 'link' ? 'px-2' : 'px-4'} ${grow ? 'grow' : ''}`;
    const layout = compact ? `basis-0 gap-0.5 py-1 ${paddingFor(text)}` : full;
    return (
        <Touchable
            accessibilityRole="button"
            aria-label={count >= 0 ? t('result.withCount', { action: label, count }) : label}
            aria-busy={Boolean(busy)}
            disabled={Boolean(disabled || busy)}
            onPress={onPress}
            className={`min-h-[48px] min-w-[48px] max-w-full items-center justify-center ${layout} ${box}`}
            style={[
                kind === 'glow' && GLOW,
                compact && { flexGrow: breadthOf(text) },
                { opacity: disabled ? 0.45 : 1 },
            ]}
        >
            {Boolean(busy || icon) && (
                <View className="flex-row items-center gap-0.5">
                    {busy ? <Spinner tone={tone} /> : <Icon name={icon} size={20} tone={tone} />}
                    {count > 0 && <Label {...lettering}>{count}</Label>}
                </View>
            )}
            <Label {...lettering} className="shrink text-center">
                {text}
            </Label>
        </Touchable>
    );
}
