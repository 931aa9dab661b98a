import { useApp, useWords } from '../../components/hooks/app_context';
import useLeaveGuard from '../../components/hooks/use_leave_guard';
import Dialog from '../../components/layout/dialog';
import Label from '../../components/display/label';
import {
    canGoBack,
    holdsUnsavedParts,
    losesOnlyCopy,
    lossOnLeaving,
} from '../../services/jobs/job_facts.js';

const isDone = (move) => move.type === 'POP_TO_TOP';

/** Back and Done come through here. They act on the job, whose state then decides on the screen. */
export default function LeaveGuard() {
    const { job } = useApp();
    const { t } = useWords();
    const state = job.store.getState;

    /** The job's action for a move, if it has one now. */
    function actionFor(move) {
        if (state().sending) return null;
        if (state().phase === 'running') return job.cancel;
        return !isDone(move) && canGoBack(state()) ? job.goBack : job.close;
    }

    const {
        question: loss,
        stay,
        leave,
    } = useLeaveGuard({
        questionFor: (move) =>
            actionFor(move) === job.close &&
            (lossOnLeaving(state()) ??
                (!isDone(move) && holdsUnsavedParts(state()) && 'collected')),
        onLeave(move) {
            actionFor(move)?.();
            return false;
        },
    });

    if (!loss) return null;
    return (
        <Dialog
            title={t(`leave.${loss}Title`)}
            message={t(`leave.${loss}`)}
            onClose={stay}
            confirm={{ kind: 'danger', label: t('common.discard'), onPress: leave }}
        >
            {losesOnlyCopy(state()) && <Label>{t('leave.handedOver')}</Label>}
        </Dialog>
    );
}
