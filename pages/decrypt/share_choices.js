import { View } from 'react-native';
import Button from '../../components/controls/button';
import IconButton from '../../components/controls/icon_button';
import { useApp, useWords } from '../../components/hooks/app_context';

/** What Share offers, in place, for the item `id` or else for the ticked ones. */
export default function ShareChoices({ id, action, onClose }) {
    const { forwarding, passingOn } = useApp();
    const { t } = useWords();
    const share = () => passingOn.send('share', { id, title: t('common.share') });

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
            <View className="flex-row items-center gap-2">
                <View className="flex-1">
                    <Button
                        kind="quiet"
                        label={t('common.shareUnencrypted')}
                        onPress={choice(share)}
                    />
                </View>
                <IconButton icon="close" label={t('common.cancel')} onPress={onClose} />
            </View>
        </View>
    );
}
