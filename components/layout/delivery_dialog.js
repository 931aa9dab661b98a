import { useIsFocused } from '@react-navigation/native';
import { useWords } from '../hooks/app_context';
import Dialog from './dialog';

/** While a `delivery` is unconfirmed, asks the user how it ended, and calls `onAnswer(wentThrough)`. */
export default function DeliveryDialog({ delivery, onAnswer }) {
    const { t } = useWords();
    const isFocused = useIsFocused();
    if (delivery !== 'unconfirmed' || !isFocused) return null;
    return (
        <Dialog
            title={t('delivery.question')}
            message={t('delivery.unknown')}
            closeLabel={t('common.no')}
            onClose={() => onAnswer(false)}
            confirm={{ label: t('delivery.yes'), onPress: () => onAnswer(true) }}
        />
    );
}
