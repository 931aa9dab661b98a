import { useState } from 'react';
import { useStore } from 'zustand';
import { useApp, useWords } from '../../components/hooks/app_context';
import Button from '../../components/controls/button';
import ButtonRow from '../../components/controls/button_row';
import Label from '../../components/layout/label';
import Note from '../../components/layout/note';
import Section from '../../components/layout/section';
import Sender from '../../components/people/sender';
import useAction from '../../components/hooks/use_action';
import { previewKindOf } from '../../services/jobs/previews.js';
import Outcome, { sentAs } from '../job/outcome';
import Preview from './preview';

function OpenedRow({ entry, alone }) {
    const { job } = useApp();
    const { t, size } = useWords();
    const [previewing, setPreviewing] = useState(alone);
    const { result, output } = entry;
    const canPreview = output && previewKindOf(result);

    return (
        <Section>
            <Label kind="heading">{result.name}</Label>
            <Label kind="small" tone="hint">
                {[size(result.size), ...sentAs(entry, t)].join(' · ')}
            </Label>
            <Sender {...result.sender} />
            {canPreview && previewing && <Preview entry={entry} />}
            {!output && <Note icon="check">{t('decrypt.copyRemoved')}</Note>}
            <ButtonRow>
                {canPreview && !previewing && (
                    <Button
                        kind="link"
                        label={t('decrypt.preview')}
                        onPress={() => setPreviewing(true)}
                    />
                )}
                {!output && (
                    <Button
                        kind="link"
                        label={t('decrypt.again')}
                        onPress={() => job.redo([entry])}
                    />
                )}
            </ButtonRow>
        </Section>
    );
}

export default function DecryptResult() {
    const { job } = useApp();
    const { t } = useWords();
    const action = useAction();
    const entries = useStore(job.store, (state) => state.entries);

    return (
        <Outcome
            title={t(
                entries.some(({ result }) => result) ? 'result.decrypted' : 'result.notDecrypted',
            )}
            action={action}
            renderResult={(entry) => <OpenedRow entry={entry} alone={entries.length === 1} />}
        />
    );
}
