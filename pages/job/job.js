import { useStore } from 'zustand';
import { useApp, useWords } from '../../components/hooks/app_context';
import useLeaveGuard from '../../components/hooks/use_leave_guard';
import Dialog from '../../components/layout/dialog';
import { lossOnLeaving } from '../../services/jobs/job_facts.js';
import DecryptResult from '../decrypt/decrypt_result';
import EncryptResult from '../encrypt/encrypt_result';
import FileRecipients from '../recipients/file_recipients';
import Progress from './progress';
import RepeatDialog from './repeat_dialog';
import SpaceQuestion from './space_question';

const SCREENS = {
    choosing: FileRecipients,
    running: Progress,
    encrypt: EncryptResult,
    decrypt: DecryptResult,
};

/** Every way back, Done included, comes through here, and closes the job instead of the screen. */
function LeaveGuard() {
    const { job } = useApp();
    const { t } = useWords();
    const state = job.store.getState;
    const {
        question: loss,
        stay,
        leave,
    } = useLeaveGuard({
        questionFor: () =>
            !state().sending && state().phase !== 'running' && lossOnLeaving(state()),
        onLeave() {
            if (state().phase === 'running') job.cancel();
            else if (!state().sending) job.close();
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
        />
    );
}

function screenFor({ phase, direction, repeating }) {
    return phase === 'stopped' || (phase === 'running' && repeating) ? direction : phase;
}

/** One route for the whole job: its phase decides which screen it shows. */
export default function Job() {
    const { job } = useApp();
    const Screen = SCREENS[useStore(job.store, screenFor)];
    const isRepeating = useStore(
        job.store,
        ({ phase, repeating }) => phase === 'running' && repeating,
    );
    if (!Screen) return null;

    return (
        <>
            <Screen />
            <LeaveGuard />
            <SpaceQuestion />
            {isRepeating && <RepeatDialog />}
        </>
    );
}
