import { useMemo } from 'react';
import { useStore } from 'zustand';
import ToggleRow from '../../components/controls/toggle_row';
import { useApp, useVault, useWords } from '../../components/hooks/app_context';
import useAction from '../../components/hooks/use_action';
import FileName from '../../components/display/file_name';
import Label from '../../components/display/label';
import Section from '../../components/layout/section';
import { groupedBy } from '../../services/jobs/rows.js';
import { namedOutputs } from '../../services/jobs/sets/written.js';
import Outcome from '../job/outcome';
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
            <Label kind="small" tone="hint">
                {t('result.realNamesDetail')}
            </Label>
        </Section>
    );
}

/** A group for each set. Where there are several, numbered parts stand under their set's name. */
function groupsOf({ outputs, sets }, action) {
    const renderRow = (output) => (
        <SealedRow output={output} action={action} alone={outputs.length === 1} />
    );
    return [...groupedBy(outputs, ({ part }) => part?.set)].map(([id, rows]) => ({
        key: `sealed ${id}`,
        heading:
            sets.length > 1 && rows[0].numbering ? (
                <FileName kind="heading" name={sets.find((set) => set.id === id).name} />
            ) : undefined,
        rows,
        renderRow,
    }));
}

export default function EncryptResult() {
    const { t } = useWords();
    const action = useAction();
    const job = useStore(useApp().job.store);
    const state = useMemo(() => ({ ...job, outputs: namedOutputs(job) }), [job]);
    const hasFiles = state.outputs.length > 0;

    return (
        <Outcome
            title={t(hasFiles ? 'result.encrypted' : 'result.notEncrypted')}
            state={state}
            action={action}
            summary={<SealedSummary state={state} />}
            groups={groupsOf(state, action)}
        >
            {hasFiles && <NameSwitch action={action} />}
        </Outcome>
    );
}
