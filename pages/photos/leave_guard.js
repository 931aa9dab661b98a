import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useApp, useWords } from '../../components/hooks/app_context';
import useClose from '../../components/hooks/use_close';
import Dialog from '../../components/layout/dialog';

/** Asks before Back drops ticks. Only the app itself resets the stack, to show a job. */
export default function LeaveGuard() {
    const { library } = useApp();
    const { t } = useWords();
    const navigation = useNavigation();
    const close = useClose();
    const [asking, setAsking] = useState(false);

    useEffect(
        () =>
            navigation.addListener('beforeRemove', (event) => {
                if (event.data.action.type === 'RESET') return library.setAside();
                if (!library.ticks.getState().isChanged) return library.discard();
                event.preventDefault();
                setAsking(true);
            }),
        [navigation, library],
    );

    function discard() {
        setAsking(false);
        library.discard();
        close();
    }

    if (!asking) return null;
    return (
        <Dialog
            title={t('photos.leaveTitle')}
            message={t('photos.leave')}
            onClose={() => setAsking(false)}
            confirm={{ kind: 'danger', label: t('common.discard'), onPress: discard }}
        />
    );
}
