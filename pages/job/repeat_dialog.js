import { useStore } from 'zustand';
import { useApp, useWords } from '../../components/hooks/app_context';
import Dialog from '../../components/layout/dialog';
import ProgressRing from './progress_ring';

/** The progress of decrypting again, over the result, which so keeps its place. */
export default function RepeatDialog() {
    const { job } = useApp();
    const title = useWords().t('progress.decrypt');
    const { doneBytes, totalBytes } = useStore(job.progress);
    return (
        <Dialog title={title} onClose={job.cancel}>
            <ProgressRing label={title} done={doneBytes} total={totalBytes} size={120} />
        </Dialog>
    );
}
