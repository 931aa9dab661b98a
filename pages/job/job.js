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

/** Every way back, Done included, comes through here, and closes the batch instead of the screen. */
function LeaveGuard() {
    const { batch } = useApp();
    const { t } = useWords();
    const [loss, setLoss] = useState(null);

    usePreventRemove(true, () => {
        const state = batch.store.getState();
        if (state.exporting) return;
        if (state.phase === 'running') batch.cancel();
        else if (lossFrom(state)) setLoss(lossFrom(state));
        else batch.close();
    });

    if (!loss) return null;
    return (
        <Dialog
            title={t(`leave.${loss}Title`)}
            message={t(`leave.${loss}`)}
            onClose={() => setLoss(null)}
            confirm={{ kind: 'danger', label: t('common.discard'), onPress: batch.close }}
        />
    );
}

function Shortage() {
    const { batch } = useApp();
    const words = useWords();
    const shortage = useStore(batch.store, (state) => state.shortage);
    if (!shortage) return null;
    const several = batch.store.getState().entries.filter(isLeft).length > 1;
    return (
        <Dialog
            title={words.t('space.title')}
            message={words.error({ code: 'no_space', ...shortage }).message}
            onClose={batch.dismissShortage}
            confirm={
                several && {
                    label: words.t('space.whatFits'),
                    onPress: () => batch.run({ whatFits: true }),
                }
            }
        />
    );
}

/** One route for the whole job: the batch's phase decides which screen it shows. */
export default function Batch() {
    const { batch } = useApp();
    const phase = useStore(batch.store, (state) => state.phase);
    const direction = useStore(batch.store, (state) => state.direction);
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
