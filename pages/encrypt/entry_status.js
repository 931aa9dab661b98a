import Note, { Warning } from '../../components/display/note';
import { useVault, useWords } from '../../components/hooks/app_context';
import { Expiry } from '../../components/results/entry_card';
import WhereItWent from '../../components/results/where_it_went';
import { goneRecipientsOf, isFinished, markedIn } from '../../services/sending/outbox.js';

const COUNT_WORDS = { share: 'result.sharedOf', files: 'result.savedOf' };

function Marks({ entry }) {
    const { t } = useWords();
    const total = entry.files.length;
    const counts = Object.entries(COUNT_WORDS).flatMap(([way, words]) => {
        const count = markedIn(entry, way).length;
        return count ? t(words, { count, total }) : [];
    });
    if (total === 1 || !counts.length) {
        return <WhereItWent marks={entry.files[0].marks} otherwise={t('result.notSent')} />;
    }
    const look = isFinished(entry)
        ? { icon: 'check-circle', tone: 'success' }
        : { icon: 'circle-half-full', tone: 'ink' };
    return <Note {...look}>{counts.join(' · ')}</Note>;
}

/** How far an outbox entry has got, and what is wrong with it. Its row and Result both say this. */
export default function EntryStatus({ entry, hidesMarks }) {
    const { t } = useWords();
    const people = { identities: useVault('identities'), contacts: useVault('contacts') };
    const lost = entry.files.filter(({ isLost }) => isLost);
    if (entry.isUnreadable) return <Warning>{t('result.recordUnreadable')}</Warning>;
    return (
        <>
            {!hidesMarks && <Marks entry={entry} />}
            {isFinished(entry) && <Expiry entry={entry} />}
            {goneRecipientsOf(entry, people).length > 0 && <Warning>{t('result.keyGone')}</Warning>}
            {lost.length > 0 && <Warning>{t('result.lostCount', { total: lost.length })}</Warning>}
            {lost.some(({ marks }) => !marks.length) && (
                <Warning>{t('result.encryptAgain')}</Warning>
            )}
        </>
    );
}
