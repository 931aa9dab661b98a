import { useApp, useWords } from '../../components/hooks/app_context';
import useLeaveGuard from '../../components/hooks/use_leave_guard';
import Dialog from '../../components/layout/dialog';

/** Asks before Back drops ticks. */
export default function LeaveGuard() {
    const { library } = useApp();
    const { t } = useWords();
    const { question, stay, leave } = useLeaveGuard({
        questionFor: () => library.ticks.getState().isChanged,
        onLeave: library.discard,
        onSetAside: library.setAside,
    });

    if (!question) return null;
    return (
        <Dialog
            title={t('photos.leaveTitle')}
            message={t('photos.leave')}
            onClose={stay}
            confirm={{ kind: 'danger', label: t('common.discard'), onPress: leave }}
        />
    );
}
