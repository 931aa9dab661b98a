import { useContext } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { GLOW } from '../../theme/layout';
import Icon from '../display/icon';
import Label from '../display/label';
import Spinner from '../display/spinner';
import { useWords } from '../hooks/app_context';
import { InRowContext } from './button_row';
import Touchable from './touchable';

const KINDS = {
    main: { box: 'rounded-xl bg-action', tone: 'onFill' },
    quiet: { box: 'rounded-xl border border-quietLine bg-quiet', tone: 'onQuiet' },
    danger: { box: 'rounded-xl bg-danger', tone: 'onFill' },
    glow: { box: 'rounded-2xl bg-glow', tone: 'onGlow' },
    link: { box: '', tone: 'accent' },
};

const SMALL_WORDS = { kind: 'caption', maxFontSizeMultiplier: 1.4 };

// A space, but not before a number. Japanese and Chinese have none, and break at a quotation mark.
const BREAKS = / (?!\d)|」|[\u4e00-\u9fff](?=“)/g;

/** `text` in two lines, as even as they can be with no word broken. */
function inTwoLines(text) {
    const offMiddle = (at) => Math.abs(at - 1 - text.length / 2);
    const places = [...text.matchAll(BREAKS)].map(({ index }) => index + 1);
    const [at] = places.sort((a, b) => offMiddle(a) - offMiddle(b));
    return at ? `${text.slice(0, at).trim()}\n${text.slice(at)}` : text;
}

/**
 * A `compact` button has its icon over small words and as much of its row as they need, so that
 * four fit a narrow footer. A `count` stands beside the icon, where it cannot change how they wrap.
 */
export default function Button(props) {
    const { label, count, icon, kind = 'main', busy, disabled, onPress, compact } = props;
    const grow = useContext(InRowContext);
    const { t } = useWords();
    const isNarrow = useWindowDimensions().width < 600;
    const { box, tone } = KINDS[kind];
    const lettering = compact ? { tone, ...SMALL_WORDS } : { tone, kind: 'strong' };
    // Reversed, so that the words come before the count, as they do in the button's name.
    const full = `flex-row-reverse gap-2 py-2 ${kind === 'link' ? 'px-2' : 'px-4'} ${grow ? 'grow' : ''}`;
    const layout = compact ? 'shrink grow flex-col-reverse gap-0.5 py-1' : full;
    return (
        <Touchable
            accessibilityRole="button"
            aria-label={count >= 0 ? t('result.withCount', { action: label, count }) : label}
            aria-busy={Boolean(busy)}
            disabled={Boolean(disabled || busy)}
            onPress={onPress}
            className={`min-h-[48px] min-w-[48px] max-w-full items-center justify-center ${layout} ${box}`}
            style={[kind === 'glow' && GLOW, { opacity: disabled ? 0.45 : 1 }]}
        >
            <Label {...lettering} className="shrink text-center">
                {compact && isNarrow ? inTwoLines(label) : label}
            </Label>
            {Boolean(busy || icon) && (
                <View className="flex-row items-center gap-0.5">
                    {busy ? <Spinner tone={tone} /> : <Icon name={icon} size={20} tone={tone} />}
                    {count > 0 && <Label {...lettering}>{count}</Label>}
                </View>
            )}
        </Touchable>
    );
}
