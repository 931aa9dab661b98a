import { useWords } from '../hooks/app_context';
import Dialog from './dialog';

/**
 * Asks before something is lost for good. `loss` names its words in the catalog's `leave` section:
 * the message, and with "Title" after it the title. `verb` is the key of the red button's words.
 */
export default function LeaveDialog({ loss, verb = 'common.discard', onStay, onLeave, children }) {
    const { t } = useWords();
    if (!loss) return null;
    return (
        <Dialog
            title={t(`leave.${loss}Title`)}
            message={t(`leave.${loss}`)}
            onClose={onStay}
            confirm={{ kind: 'danger', label: t(verb), onPress: onLeave }}
        >
            {children}
        </Dialog>
    );
}
