import { StatusBar } from 'expo-status-bar';
import { useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { visibleName } from '../../services/names.js';
import { COLUMN } from '../../theme/layout';
import Palette from '../../theme/palette';
import IconButton from '../controls/icon_button';
import FileName from '../display/file_name';
import { Hint } from '../display/label';
import { useWords } from '../hooks/app_context';
import Slides from './slides';
import useViewerKeys from './use_viewer_keys';

const ZOOM_STEP = 2;

/**
 * The picture of `items[index]` over the whole screen, shown while mounted. The user moves to
 * another by `onIndex`. `actions` stand between Previous and Next, and `children` above them.
 *
 * It is not a Modal, which on iOS would lie above the app switcher's blur. Render it after the
 * screen, and wrap the screen in `BehindViewer`.
 */
export default function Viewer({ items, index = 0, onIndex, onClose, actions, children }) {
    const { t } = useWords();
    const { top, bottom, left, right } = useSafeAreaInsets();
    const frame = useRef(null);
    const slide = useRef(null);
    const { name } = items[index];
    const isOneOfMany = items.length > 1;
    const safe = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };

    const onStep = (by) => items[index + by] && onIndex(index + by);
    useViewerKeys({ frame, onClose, onStep });

    const stepButton = (by, icon, label) =>
        isOneOfMany && (
            <IconButton
                repeatable
                icon={icon}
                size={32}
                label={label}
                disabled={!items[index + by]}
                style={{ opacity: items[index + by] ? 1 : 0.3 }}
                onPress={() => onStep(by)}
            />
        );

    const zoomButton = (factor, icon, label) => (
        <IconButton
            repeatable
            icon={icon}
            label={label}
            onPress={() => slide.current.zoomBy(factor)}
        />
    );

    return (
        <View
            ref={frame}
            testID="viewer"
            role="dialog"
            aria-modal
            aria-label={visibleName(name)}
            tabIndex={-1}
            onAccessibilityEscape={onClose}
            className="absolute inset-0 bg-black web:outline-none"
            style={safe}
        >
            <StatusBar style="light" />
            <Palette scheme="dark">
                <View className="min-h-[56px] flex-row items-center gap-1 px-2">
                    <IconButton icon="close" label={t('viewer.close')} onPress={onClose} />
                    <View aria-live="polite" className="min-w-0 flex-1">
                        <FileName kind="strong" name={name} />
                        {isOneOfMany && (
                            <Hint>
                                {t('common.countOf', { count: index + 1, total: items.length })}
                            </Hint>
                        )}
                    </View>
                    {zoomButton(1 / ZOOM_STEP, 'magnify-minus-outline', t('viewer.zoomOut'))}
                    {zoomButton(ZOOM_STEP, 'magnify-plus-outline', t('viewer.zoomIn'))}
                </View>
                <Slides items={items} index={index} current={slide} onStep={onStep} />
                <View className="gap-1 px-4" style={COLUMN}>
                    {children}
                    {(isOneOfMany || actions) && (
                        <View className="min-h-[56px] flex-row items-center justify-around">
                            {stepButton(-1, 'chevron-left', t('viewer.previous'))}
                            {actions}
                            {stepButton(1, 'chevron-right', t('viewer.next'))}
                        </View>
                    )}
                </View>
            </Palette>
        </View>
    );
}
