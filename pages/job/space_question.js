import { useStore } from 'zustand';
import { useApp, useWords } from '../../components/hooks/app_context';
import Dialog from '../../components/layout/dialog';
import { withStatus } from '../../services/jobs/job_facts.js';

/** What the job must know before it can run on a device that is short of space. */
export default function SpaceQuestion() {
    const { job } = useApp();
    const { t, error } = useWords();
    const question = useStore(job.store, (state) => state.question);
    if (!question) return null;

    if (question.about === 'shared') {
        return (
            <Dialog
                title={t('space.arrivedTitle')}
                message={t('space.arrived')}
                closeLabel={t('space.notYet')}
                onClose={() => job.answerSharedArrived(false)}
                confirm={{
                    label: t('space.theyArrived'),
                    onPress: () => job.answerSharedArrived(true),
                }}
            />
        );
    }
    const several = withStatus(job.store.getState().inputs, 'waiting').length > 1;
    return (
        <Dialog
            title={t('space.title')}
            message={error({ code: 'no_space', ...question }).message}
            onClose={job.dismissQuestion}
            confirm={several && { label: t('space.whatFits'), onPress: job.doWhatFits }}
        />
    );
}
