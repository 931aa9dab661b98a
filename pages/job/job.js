import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useApp, useWords } from '../../components/hooks/app_context';
import Dialog from '../../components/layout/dialog';
import { isLeft, isUnsent } from '../../services/jobs/job_state.js';
import DecryptResult from '../decrypt/decrypt_result';
import EncryptResult from '../encrypt/encrypt_result';
import FileRecipients from '../recipients/file_recipients';
import Progress from './progress';

const RESULTS = { encrypt: EncryptResult, decrypt: DecryptResult };

/** What leaving would lose, as a key under `leave`, or null if nothing worth a question. */
function lossFrom({ phase, direction, entries }) {
    if (phase === 'choosing') return entries.filter(isLeft).length > 1 ? 'selection' : null;
    if (direction === 'decrypt') return null;
    if (entries.some(isUnsent)) return 'unsent';
    return entries.some(isLeft) ? 'selection' : null;
}

/** Every way back, Done included, comes through here, and closes the job instead of the screen. */
function LeaveGuard() {
    const { job } = useApp();
    const { t } = useWords();
    const [loss, setLoss] = useState(null);

    usePreventRemove(true, () => {
        const state = job.store.getState();
        if (state.exporting) return;
        if (state.phase === 'running') job.cancel();
        else if (lossFrom(state)) setLoss(lossFrom(state));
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

function Shortage() {
    const { job } = useApp();
    const words = useWords();
    const shortage = useStore(job.store, (state) => state.shortage);
    if (!shortage) return null;
    const several = job.store.getState().entries.filter(isLeft).length > 1;
    return (
        <Dialog
            title={words.t('space.title')}
            message={words.error({ code: 'no_space', ...shortage }).message}
            onClose={job.dismissShortage}
            confirm={
                several && {
                    label: words.t('space.whatFits'),
                    onPress: () => job.run({ whatFits: true }),
                }
            }
        />
    );
}

/** One route for the whole job: the job's phase decides which screen it shows. */
export default function Job() {
    const { job } = useApp();
    const phase = useStore(job.store, (state) => state.phase);
    const direction = useStore(job.store, (state) => state.direction);
    if (!phase) return null;

    const Screen = { choosing: FileRecipients, running: Progress, stopped: RESULTS[direction] }[
        phase
    ];
    return (
        <>
            <Screen />
            <LeaveGuard />
            <Shortage />
        </>
    );
}
