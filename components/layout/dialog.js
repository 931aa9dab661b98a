import { useState } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Palette from '../../theme/palette';
import Button from '../controls/button';
import ButtonRow from '../controls/button_row';
import Icon from '../display/icon';
import Label from '../display/label';
import Scroller from '../display/scroller';
import { useWords } from '../hooks/app_context';
import Cover from './cover';

/** Has a rule and an arrow under it while content is cut off. Scroll bars show only while moving. */
function ScrollingBody({ children }) {
    const [hasMore, setHasMore] = useState(false);
    return (
        <View className="shrink">
            <Scroller onMoreBelow={setHasMore} contentContainerStyle={{ gap: 12 }}>
                {children}
            </Scroller>
            {hasMore && (
                <View
                    testID="more-below"
                    pointerEvents="none"
                    className="absolute inset-x-0 top-full items-center border-t border-outline"
                >
                    <View className="-mt-3 rounded-full border border-outline bg-card">
                        <Icon name="chevron-down" size={22} tone="accent" />
                    </View>
                </View>
            )}
        </View>
    );
}

/**
 * A question over the screen, shown while mounted. `confirm` holds the second button's props. Its
 * content scrolls unless it is a `list` that scrolls itself. While it is `busy` with what was
 * confirmed it cannot be closed, since closing would not stop the work.
 */
export default function Dialog(props) {
    const { title, message, closeLabel, onClose, confirm, busy, list, children } = props;
    const { t } = useWords();
    const { top, bottom } = useSafeAreaInsets();
    const close = () => busy || onClose();
    const content = (
        <>
            <Label kind="title" role="heading">
                {title}
            </Label>
            {message && <Label>{message}</Label>}
            {children}
        </>
    );
    return (
        <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={close}>
            <Palette>
                <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
                    <View
                        className="flex-1 items-center justify-center bg-black/60 px-4"
                        style={{ paddingTop: top + 16, paddingBottom: bottom + 16 }}
                    >
                        <View className="max-h-full w-full max-w-[400px] gap-4 rounded-xl border border-line bg-card p-5">
                            {list ? content : <ScrollingBody>{content}</ScrollingBody>}
                            <ButtonRow>
                                <Button
                                    kind="quiet"
                                    label={closeLabel ?? t('common.cancel')}
                                    onPress={close}
                                />
                                {confirm && <Button busy={busy} {...confirm} />}
                            </ButtonRow>
                        </View>
                    </View>
                </KeyboardAvoidingView>
                {/* A modal is a window of its own, above the app's cover. */}
                <Cover />
            </Palette>
        </Modal>
    );
}
