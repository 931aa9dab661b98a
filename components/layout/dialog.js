import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Palette from '../../theme/palette';
import { useWords } from '../hooks/app_context';
import Button from '../controls/button';
import ButtonRow from '../controls/button_row';
import Cover from './cover';
import Label from './label';
import Scroller from './scroller';

/** A question over the screen, shown while mounted. `confirm` holds the second button's props. */
export default function Dialog({ title, message, closeLabel, onClose, confirm, children }) {
    const { t } = useWords();
    const { top, bottom } = useSafeAreaInsets();
    return (
        <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
            <Palette>
                <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
                    <View
                        className="flex-1 items-center justify-center bg-black/60 px-4"
                        style={{ paddingTop: top + 16, paddingBottom: bottom + 16 }}
                    >
                        <View className="max-h-full w-full max-w-[400px] gap-4 rounded-xl bg-card p-5">
                            <Scroller contentContainerStyle={{ gap: 12 }}>
                                <Label kind="title" role="heading">
                                    {title}
                                </Label>
                                {message && <Label>{message}</Label>}
                                {children}
                            </Scroller>
                            <ButtonRow>
                                <Button
                                    grow
                                    kind="quiet"
                                    label={closeLabel ?? t('common.cancel')}
                                    onPress={onClose}
                                />
                                {confirm && <Button grow {...confirm} />}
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
