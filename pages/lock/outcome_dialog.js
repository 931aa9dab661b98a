import { useStore } from 'zustand';
import { useApp, useWords } from '../../components/hooks/app_context';
import Dialog from '../../components/layout/dialog';
import ErrorText from '../../components/display/error_text';
import Note from '../../components/display/note';

const WORDS = {
    backup: { title: 'backup.export' },
    biometrics: { title: 'lock.biometric' },
    create: { title: 'identities.createSubmit', done: 'outcome.created' },
    delete: { title: 'tabs.identities', done: 'outcome.deleted' },
    password: { title: 'settings.changePassword', done: 'settings.passwordChanged' },
    restore: { title: 'identities.restoreSubmit', done: 'outcome.restored' },
    restoreContacts: { title: 'tabs.contacts', done: 'outcome.contactsAdded' },
};

/** Says how a task ended whose own screen was gone by then. */
export default function OutcomeDialog() {
    const { outcomes } = useApp();
    const { t } = useWords();
    const outcome = useStore(outcomes.store, ({ waiting }) => waiting[0]);
    if (!outcome) return null;

    const { task, result, error } = outcome;
    const wasInterrupted = error?.code === 'cancelled';
    const message = wasInterrupted ? 'outcome.interrupted' : !error && WORDS[task].done;
    return (
        <Dialog
            title={t(WORDS[task].title)}
            message={message && t(message)}
            closeLabel={t('common.continue')}
            onClose={outcomes.dismiss}
        >
            {!wasInterrupted && <ErrorText error={error} />}
            {(result?.biometricsOff || task === 'biometrics') && (
                <Note>{t('settings.biometricsOff')}</Note>
            )}
        </Dialog>
    );
}
