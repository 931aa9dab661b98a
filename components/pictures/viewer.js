import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { Modal, PixelRatio, View, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ResumableZoom, fitContainer } from 'react-native-zoom-toolkit';
import { visibleName } from '../../services/names.js';
import Palette from '../../theme/palette';
import IconButton from '../controls/icon_button';
import { useWords } from '../hooks/app_context';
import Cover from '../layout/cover';
import EmptyState from '../layout/empty_state';
import FileName from '../layout/file_name';
import Spinner from '../layout/spinner';
import Picture from './picture';
import { pictureKey } from './use_picture';

const MAX_ZOOM = 4;
const ZOOM_STEP = 2;
const WHEEL_TO_DOUBLE = 300;
const MAX_DECODED_SIDE = 4096;

function Stage({ item, onClose }) {
    const { t, error: wordsFor } = useWords();
    const { top, left, right } = useSafeAreaInsets();
    const { width, height } = useWindowDimensions();
    const [{ shape, error }, setOutcome] = useState({});
    const zoom = useRef(null);
    const name = visibleName(item.name);
    const screen = { width, height };
    const room = MAX_DECODED_SIDE / (Math.max(width, height) * PixelRatio.get());

    /** About the middle of the screen, or a point that far from it. */
    function zoomBy(factor, { x, y } = { x: 0, y: 0 }) {
        const now = zoom.current.getState();
        const scale = Math.min(Math.max(now.scale * factor, 1), MAX_ZOOM);
        const moved = (from, point) => point + ((from - point) * scale) / now.scale;
        const translateX = moved(now.translateX, x);
        const translateY = moved(now.translateY, y);
        zoom.current.setTransformState({ scale, translateX, translateY }, false);
    }

    const onWheel = ({ deltaY, clientX, clientY }) =>
        zoomBy(2 ** (-deltaY / WHEEL_TO_DOUBLE), {
            x: clientX - width / 2,
            y: clientY - height / 2,
        });

    return (
        <View className="flex-1 overflow-hidden bg-black" onWheel={onWheel}>
            <ResumableZoom ref={zoom} maxScale={MAX_ZOOM} extendGestures>
                <View
                    {...(shape && { accessible: true, role: 'img', 'aria-label': name })}
                    className="items-center justify-center"
                    style={shape ? fitContainer(shape.width / shape.height, screen) : screen}
                >
                    <Picture
                        large
                        item={item}
                        {...screen}
                        detail={Math.min(room, MAX_ZOOM)}
                        onOutcome={setOutcome}
                    />
                </View>
            </ResumableZoom>
            {!shape && (
                <View
                    aria-live="polite"
                    className="absolute inset-0 items-center justify-center p-6"
                >
                    {error ? (
                        <EmptyState icon="eye-off-outline" message={wordsFor(error).message} />
                    ) : (
                        <Spinner size="large" />
                    )}
                </View>
            )}
            <View
                className="absolute inset-x-0 top-0 flex-row items-center gap-1 bg-black/70 pb-2"
                style={{ paddingTop: top + 8, paddingLeft: left + 8, paddingRight: right + 8 }}
            >
                <IconButton icon="close" label={t('viewer.close')} onPress={onClose} />
                <View className="min-w-0 flex-1">
                    <FileName kind="strong" name={item.name} />
                </View>
                {shape && (
                    <>
                        <IconButton
                            repeatable
                            icon="magnify-minus-outline"
                            label={t('viewer.zoomOut')}
                            onPress={() => zoomBy(1 / ZOOM_STEP)}
                        />
                        <IconButton
                            repeatable
                            icon="magnify-plus-outline"
                            label={t('viewer.zoomIn')}
                            onPress={() => zoomBy(ZOOM_STEP)}
                        />
                    </>
                )}
            </View>
        </View>
    );
}

/** An item's picture over the whole screen, with zoom. It is shown while mounted. */
export default function Viewer({ item, onClose }) {
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={visibleName(item.name)}
            onRequestClose={onClose}
        >
            <StatusBar style="light" />
            {/* A modal is a window of its own, outside the app's gestures and above its cover. */}
            <GestureHandlerRootView style={{ flex: 1 }}>
                <Palette scheme="dark">
                    <Stage key={pictureKey(item)} item={item} onClose={onClose} />
                    <Cover />
                </Palette>
            </GestureHandlerRootView>
        </Modal>
    );
}
