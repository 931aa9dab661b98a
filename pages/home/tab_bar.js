import { View, useWindowDimensions } from 'react-native';
import Touchable from '../../components/controls/touchable';
import Icon from '../../components/display/icon';
import Label from '../../components/display/label';
import { useWords } from '../../components/hooks/app_context';

const ROOMY_WIDTH = 600;

function Badge({ count }) {
    return (
        <View className="absolute left-1/2 top-1 ml-2 min-w-[20px] items-center rounded-full bg-glow px-1 py-0.5">
            <Label kind="caption" tone="onGlow" allowFontScaling={false}>
                {count}
            </Label>
        </View>
    );
}

/** `counts` has, by a tab's name, how many things wait there. */
export default function TabBar({ tabs, active, counts, onChange }) {
    const { t } = useWords();
    const roomy = useWindowDimensions().width >= ROOMY_WIDTH;

    function labelOf(name) {
        const [action, count] = [t(`tabs.${name}`), counts[name]];
        return count ? t('result.withCount', { action, count }) : action;
    }

    return (
        <View
            role="tablist"
            className={`flex-row flex-wrap justify-center px-4 pb-1 ${roomy ? 'gap-4' : 'gap-0'}`}
        >
            {tabs.map(({ name, icon }) => (
                <Touchable
                    key={name}
                    accessibilityRole="tab"
                    aria-label={labelOf(name)}
                    aria-selected={name === active}
                    onPress={() => onChange(name)}
                    className={`items-center gap-1 rounded-2xl py-3 ${
                        roomy ? 'min-w-[84px] px-3' : 'min-w-[44px] grow px-1'
                    } ${name === active ? 'bg-action' : 'bg-page'}`}
                >
                    <Icon name={icon} tone={name === active ? 'onFill' : 'ink'} />
                    <Label
                        kind="caption"
                        tone={name === active ? 'onFill' : 'ink'}
                        maxFontSizeMultiplier={1.4}
                    >
                        {t(`tabs.${name}`)}
                    </Label>
                    {counts[name] > 0 && <Badge count={counts[name]} />}
                </Touchable>
            ))}
        </View>
    );
}
