import { useApp, useWords } from '../hooks/app_context';
import Note from '../display/note';

/** Goes with Save to Files where the system asks for a folder, and refuses the obvious ones. */
export default function FolderNote() {
    const { t } = useWords();
    return (
        useApp().share.asksForFolder && (
            <Note icon="folder-plus-outline">{t('result.chooseFolder')}</Note>
        )
    );
}
