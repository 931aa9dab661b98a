import { useStore } from 'zustand';
import { useApp } from '../../components/hooks/app_context';
import DecryptResult from '../decrypt/decrypt_result';
import EncryptResult from '../encrypt/encrypt_result';
import FileRecipients from '../recipients/file_recipients';
import LeaveGuard from './leave_guard';
import Progress from './progress';
import RepeatDialog from './repeat_dialog';
import SpaceQuestion from './space_question';

const SCREENS = {
    choosing: FileRecipients,
    running: Progress,
    encrypt: EncryptResult,
    decrypt: DecryptResult,
};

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
