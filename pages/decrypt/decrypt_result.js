import { useState } from 'react';
import { useStore } from 'zustand';
import { useApp, useWords } from '../../components/app_context';
import Button from '../../components/button';
import ButtonRow from '../../components/button_row';
import Label from '../../components/label';
import Note from '../../components/note';
import Section from '../../components/section';
import Sender from '../../components/sender';
import useAction from '../../components/use_action';
import { previewKindOf } from '../../services/previews.js';
import Outcome, { sentAs } from '../batch/outcome';
import Preview from './preview';

function OpenedRow({ entry, alone }) {
    const { batch } = useApp();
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
                        onPress={() => batch.redo([entry])}
                    />
                )}
            </ButtonRow>
        </Section>
    );
}

export default function DecryptResult() {
    const { batch } = useApp();
    const { t } = useWords();
    const action = useAction();
    const entries = useStore(batch.store, (state) => state.entries);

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
