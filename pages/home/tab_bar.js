import { View, useWindowDimensions } from 'react-native';
import Touchable from '../../components/controls/touchable';
import Icon from '../../components/display/icon';
import Label from '../../components/display/label';
import { useWords } from '../../components/hooks/app_context';

const ROOMY_WIDTH = 600;
const BADGE = 'absolute left-1/2 top-1 ml-3 min-w-[18px] items-center rounded-full px-1 py-0.5';

/** `counts` has, by a tab's name, how many things wait there. */
export default function TabBar({ tabs, active, counts, onChange }) {
    const { t } = useWords();
    const roomy = useWindowDimensions().width >= ROOMY_WIDTH;
    const shape = roomy ? 'min-w-[84px] px-3' : 'min-w-[44px] grow px-1';

    function renderTab({ name, icon }) {
        const [label, count, isActive] = [t(`tabs.${name}`), counts[name], name === active];
        const tone = isActive ? 'onFill' : 'ink';
        return (
            <Touchable
                key={name}
                accessibilityRole="tab"
                aria-label={count ? t('result.withCount', { action: label, count }) : label}
                aria-selected={isActive}
                onPress={() => onChange(name)}
                className={`items-center gap-1 rounded-2xl py-3 ${shape} ${isActive ? 'bg-action' : 'bg-page'}`}
            >
                <Icon name={icon} tone={tone} />
                <Label kind="caption" tone={tone} maxFontSizeMultiplier={1.4}>
                    {label}
                </Label>
                {count > 0 && (
                    <View className={`${BADGE} ${isActive ? 'bg-onFill' : 'bg-glow'}`}>
                        <Label kind="caption" tone="onGlow" allowFontScaling={false}>
                            {count}
                        </Label>
                    </View>
                )}
            </Touchable>
        );
    }

    return (
        <View
            role="tablist"
            className={`flex-row flex-wrap justify-center px-4 pb-1 ${roomy ? 'gap-4' : 'gap-0'}`}
        >
            {tabs.map(renderTab)}
        </View>
    );
}
