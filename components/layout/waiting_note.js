import { useStore } from 'zustand';
import { useApp, useWords } from '../hooks/app_context';
import Note from '../display/note';

/** On a result that is holding up something sent by another app. */
export default function WaitingNote() {
    const { t } = useWords();
    const hasWaiting = useStore(useApp().inbox.store, ({ waiting }) => waiting.length > 0);
    return hasWaiting && <Note icon="tray-full">{t('result.waiting')}</Note>;
}
