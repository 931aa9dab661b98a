import { View, useWindowDimensions } from 'react-native';
import { useWords } from '../../components/hooks/app_context';
import Icon from '../../components/display/icon';
import Label from '../../components/display/label';
import Touchable from '../../components/controls/touchable';

const ROOMY_WIDTH = 600;

export default function TabBar({ tabs, active, onChange }) {
    const { t } = useWords();
    const roomy = useWindowDimensions().width >= ROOMY_WIDTH;

    return (
        <View
            role="tablist"
            className={`flex-row flex-wrap justify-center px-4 pb-1 ${roomy ? 'gap-4' : 'gap-0'}`}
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
                    <Label
                        kind="caption"
                        tone={name === active ? 'onFill' : 'ink'}
                        maxFontSizeMultiplier={1.4}
                    >
                        {t(`tabs.${name}`)}
                    </Label>
                </Touchable>
            ))}
        </View>
    );
}
