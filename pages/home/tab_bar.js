import { Text, View, useWindowDimensions } from 'react-native';
import { useWords } from '../../components/hooks/app_context';
import Icon from '../../components/layout/icon';
import Touchable from '../../components/controls/touchable';

const ROOMY_WIDTH = 430;

export default function TabBar({ tabs, active, onChange }) {
    const { t } = useWords();
    const roomy = useWindowDimensions().width >= ROOMY_WIDTH;

    return (
        <View
            role="tablist"
            className={`flex-row flex-wrap justify-center pb-1 ${roomy ? 'gap-4 px-4' : 'gap-0 px-2'}`}
        >
            {tabs.map(({ name, icon }) => (
                <Touchable
                    key={name}
                    accessibilityRole="tab"
                    aria-label={t(`tabs.${name}`)}
                    aria-selected={name === active}
                    onPress={() => onChange(name)}
                    className={`items-center gap-1 rounded-2xl py-3 ${
                        roomy ? 'min-w-[84px] px-3' : 'min-w-[44px] grow px-1'
                    } ${name === active ? 'bg-action' : 'bg-page'}`}
                >
                    <Icon name={icon} tone={name === active ? 'onFill' : 'ink'} />
                    <Text
                        maxFontSizeMultiplier={1.4}
                        className={`text-[12px] font-semibold ${name === active ? 'text-onFill' : 'text-ink'}`}
                    >
                        {t(`tabs.${name}`)}
                    </Text>
                </Touchable>
            ))}
        </View>
    );
}
