import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useApp, useWords } from '../../components/hooks/app_context';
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
    const [loss, setLoss] = useState(null);

    usePreventRemove(true, () => {
        const state = job.store.getState();
        if (state.sending) return;
        if (state.phase === 'running') job.cancel();
        else if (lossOnLeaving(state)) setLoss(lossOnLeaving(state));
        else job.close();
    });

    if (!loss) return null;
    return (
        <Dialog
            title={t(`leave.${loss}Title`)}
            message={t(`leave.${loss}`)}
            onClose={() => setLoss(null)}
            confirm={{ kind: 'danger', label: t('common.discard'), onPress: job.close }}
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
