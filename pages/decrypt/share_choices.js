import { View } from 'react-native';
import Button from '../../components/controls/button';
import ButtonRow from '../../components/controls/button_row';
import { useApp, useWords } from '../../components/hooks/app_context';

/** What Share offers, in place, for the item `id` or else for the ticked ones. */
export default function ShareChoices({ id, action, onClose }) {
    const { forwarding, passingOn } = useApp();
    const { t } = useWords();

    const choice = (task) => () => {
        onClose();
        action.run(task, 'share');
    };

    return (
        <View className="gap-2 pt-2">
            <Button
                icon="lock"
                label={t('decrypt.encryptFor')}
                onPress={choice(() => forwarding.start(id))}
            />
            <ButtonRow>
                <Button
                    grow
                    kind="quiet"
                    label={t('common.shareUnencrypted')}
                    onPress={choice(() =>
                        passingOn.send('share', { id, title: t('common.share') }),
                    )}
                />
                <Button grow kind="link" label={t('common.cancel')} onPress={onClose} />
            </ButtonRow>
        </View>
    );
}
