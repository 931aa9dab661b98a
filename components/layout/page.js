import { useNavigation } from '@react-navigation/native';
import { InteractionManager, KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, PADDED_COLUMN, WIDE_COLUMN } from '../../theme/layout';
import { useWords } from '../hooks/app_context';
import useShortWindow from '../hooks/use_short_window';
import IconButton from '../controls/icon_button';
import Label from '../display/label';
import Scroller from '../display/scroller';

// In a browser, lists wait for an idle callback to draw more rows, and Chromium can withhold it for
// good. With a deadline they use a timer.
if (Platform.OS === 'web') InteractionManager.setDeadline(50);

/**
 * A screen: header, content, and a footer that stays above the keyboard. Content scrolls unless it
 * is a `list` that scrolls itself. A `root` screen has no way back. A `readOnly` one has no controls,
 * so the keyboard is given the content itself to scroll. A `wide` one has room for columns.
 */
export default function Page({ title, root, actions, footer, list, readOnly, wide, children }) {
    const { t } = useWords();
    const navigation = useNavigation();
    const { top, bottom, left, right } = useSafeAreaInsets();
    const isShort = useShortWindow();
    const column = wide ? WIDE_COLUMN : COLUMN;
    const safe = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };

    return (
        <View role="main" className="flex-1 bg-page" style={safe}>
            <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
                <View
                    className={`flex-row items-center px-2 ${isShort ? 'min-h-[52px]' : 'min-h-[72px]'}`}
                    style={column}
                >
                    {!root && (
                        <IconButton
                            icon="chevron-left"
                            size={32}
                            label={t('common.back')}
                            onPress={navigation.goBack}
                        />
                    )}
                    <Label
                        kind="title"
                        role="heading"
                        numberOfLines={2}
                        maxFontSizeMultiplier={1.4}
                        className="my-1 flex-1 px-2"
                    >
                        {title}
                    </Label>
                    {actions}
                </View>
                {list ? (
                    children
                ) : (
                    <Scroller
                        tabIndex={readOnly ? 0 : undefined}
                        contentContainerStyle={{ ...PADDED_COLUMN, ...column }}
                    >
                        {children}
                    </Scroller>
                )}
                {footer && (
                    <View className="max-h-[50%] border-t border-line">
                        <Scroller
                            contentContainerStyle={{
                                ...column,
                                paddingHorizontal: 16,
                                paddingVertical: 8,
                                gap: 8,
                            }}
                        >
                            {footer}
                        </Scroller>
                    </View>
                )}
            </KeyboardAvoidingView>
        </View>
    );
}
