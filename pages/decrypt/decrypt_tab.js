import { useMemo } from 'react';
import { useStore } from 'zustand';
import SourceCards from '../../components/controls/source_cards';
import ErrorText from '../../components/display/error_text';
import Note, { Warning } from '../../components/display/note';
import { useApp, useWords } from '../../components/hooks/app_context';
import useAction from '../../components/hooks/use_action';
import EntryCard, { Expiry } from '../../components/results/entry_card';
import { totalSize } from '../../services/lists.js';
import { summaryOfEntry } from '../../services/receiving/received.js';
import useSenderText from './use_sender_text';

const UNOPENED = { id: 'unopened' };

function SetCard({ entry, senderText, onPress }) {
    const { t, size } = useWords();
    const { sender, have, count, isWhole, lostCount } = useMemo(
        () => summaryOfEntry(entry),
        [entry],
    );
    const first = entry.files.reduce((a, b) => (b.facts.number < a.facts.number ? b : a));
    return (
        <EntryCard
            name={first.facts.title}
            more={count - 1}
            details={[senderText(sender), size(totalSize(entry.files))]}
            onPress={onPress}
        >
            {isWhole ? (
                <Expiry entry={entry} />
            ) : (
                <Note icon="circle-half-full" tone="ink">
                    {t('parts.itemsOf', { have, count })}
                </Note>
            )}
            {lostCount > 0 && <Warning>{t('result.lostCount', { total: lostCount })}</Warning>}
        </EntryCard>
    );
}

export default function DecryptTab({ navigation }) {
    const { intake, about, received, decrypting } = useApp();
    const { t, size } = useWords();
    const action = useAction();
    const senderText = useSenderText();
    const { entries, strays, error } = useStore(received.store);

    const pick = () => action.run(() => intake.pickFiles('decrypt'));
    const paste = () => navigation.navigate('OpenMessage');
    const sources = [
        { icon: 'folder-key-outline', words: 'decrypt.files', onPress: pick },
        { icon: 'clipboard-text-outline', words: 'decrypt.text', onPress: paste },
    ];

    function renderEntry(entry) {
        if (entry === UNOPENED) {
            const heading = t('decrypt.notOpenedYet', { count: strays.length });
            const open = () => action.run(decrypting.openStrays);
            return (
                <EntryCard heading={heading} details={[size(totalSize(strays))]} onPress={open} />
            );
        }
        const open = () => action.run(() => decrypting.openEntry(entry.id));
        if (!entry.isUnreadable)
            return <SetCard entry={entry} senderText={senderText} onPress={open} />;
        return (
            <EntryCard heading={t('result.encryptedFiles')} onPress={open}>
                <Warning>{t('result.recordUnreadable')}</Warning>
            </EntryCard>
        );
    }

    return (
        <SourceCards
            sources={sources}
            listTitle={t('decrypt.received')}
            entries={[
                ...(strays.length ? [UNOPENED] : []),
                ...[...entries].sort((a, b) => b.usedAt - a.usedAt),
            ]}
            renderEntry={renderEntry}
        >
            <ErrorText error={action.error ?? error} />
            {about.platform !== 'web' && <Note>{t('decrypt.fromOtherApps')}</Note>}
        </SourceCards>
    );
}
