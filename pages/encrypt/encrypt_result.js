import { useState } from 'react';
import { useStore } from 'zustand';
import IconButton from '../../components/controls/icon_button';
import ToggleRow from '../../components/controls/toggle_row';
import { Hint } from '../../components/display/label';
import { useApp, useVault, useWords } from '../../components/hooks/app_context';
import useAction from '../../components/hooks/use_action';
import LeaveDialog from '../../components/layout/leave_dialog';
import Section from '../../components/layout/section';
import ResultPage, { PendingResult } from '../../components/results/result_page';
import { isAllSaved, needsAccepting } from '../../services/sending/outbox.js';
import SealedExits, { GoneKeyQuestion } from './sealed_exits';
import SealedRow from './sealed_row';
import SealedSummary from './sealed_summary';

function NameSwitch({ action }) {
    const { vault } = useApp();
    const { t } = useWords();
    const { shareRealNames } = useVault('preferences');
    return (
        <Section>
            <ToggleRow
                label={t('result.realNames')}
                value={shareRealNames}
                onChange={(on) => action.run(() => vault.prefer({ shareRealNames: on }), 'names')}
            />
            <Hint>{t('result.realNamesDetail')}</Hint>
        </Section>
    );
}

function DeleteButton({ entry, action }) {
    const { result } = useApp();
    const { t } = useWords();
    const [loss, setLoss] = useState(null);
    const remove = () => action.run(result.remove);
    return (
        <>
            <IconButton
                icon="trash-can-outline"
                label={t('common.delete')}
                disabled={Boolean(action.busy)}
                onPress={isAllSaved(entry) ? remove : () => setLoss('entry')}
            />
            <LeaveDialog
                loss={loss}
                verb="common.delete"
                onStay={() => setLoss(null)}
                onLeave={remove}
            />
        </>
    );
}

function Entry({ entry, ...page }) {
    const { result, vault } = useApp();
    const { t } = useWords();
    const action = useAction();
    // The save or share that waits for the user's word about a key that is gone.
    const [held, setHeld] = useState(null);

    const sendNow = ({ way, slot }) => result.send(way, { slot, title: t('common.share') });

    function send(way, slot) {
        if (needsAccepting(entry, vault.document())) setHeld({ way, slot });
        else action.run(() => sendNow({ way, slot }), slot ? 'one' : way);
    }

    function accept() {
        setHeld(null);
        action.run(() => result.acceptGone().then(() => sendNow(held)));
    }

    const exits = held ? (
        <GoneKeyQuestion onCancel={() => setHeld(null)} onAccept={accept} />
    ) : (
        <SealedExits entry={entry} action={action} onSend={send} />
    );
    const rows = entry.files.map((file, at) => ({ id: file.slot, file, number: at + 1 }));
    const renderRow = (row) => <SealedRow {...row} entry={entry} onSend={send} />;

    return (
        <ResultPage
            {...page}
            actions={<DeleteButton entry={entry} action={action} />}
            summary={<SealedSummary entry={entry} action={action} />}
            groups={[{ key: 'files', rows, renderRow }]}
            error={action.error}
            exits={exits}
        >
            {entry.files[0]?.name && <NameSwitch action={action} />}
        </ResultPage>
    );
}

export default function EncryptResult() {
    const { result, outbox } = useApp();
    const entryId = useStore(result.store, (state) => state.entryId);
    const { entries, error } = useStore(outbox.store);
    const entry = entries.find(({ id }) => id === entryId);
    const page = { title: useWords().t('result.encrypted'), onBack: result.leave };
    return entry ? <Entry entry={entry} {...page} /> : <PendingResult error={error} {...page} />;
}
