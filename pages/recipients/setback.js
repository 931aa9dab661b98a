import { useStore } from 'zustand';
import Button from '../../components/controls/button';
import ErrorText from '../../components/display/error_text';
import Note from '../../components/display/note';
import { useApp, useWords } from '../../components/hooks/app_context';
import useAction from '../../components/hooks/use_action';
import { isSpaceError } from '../../services/files/room.js';
import { totalSize } from '../../services/lists.js';
import { isFinished } from '../../services/sending/outbox.js';

const STOPPED_WORDS = { lock: 'recipients.stoppedByLock', cancel: 'recipients.stoppedByCancel' };

/** Why the last press of Encrypt made nothing and, if that was for want of space, a way to make some. */
export default function Setback() {
    const { selection, outbox, encrypting } = useApp();
    const { t, size } = useWords();
    const action = useAction();
    const setback = useStore(selection.store, (state) => state.setback);
    const entries = useStore(outbox.store, (state) => state.entries);
    if (!setback) return null;
    if (setback.by) {
        return (
            <Note icon="stop-circle-outline" tone="ink">
                {t(STOPPED_WORDS[setback.by])}
            </Note>
        );
    }

    const finished = entries.filter(isFinished).flatMap(({ files }) => files);
    const freed = totalSize(finished.filter(({ isLost }) => !isLost));
    return (
        <>
            <ErrorText error={action.error ?? setback} />
            {isSpaceError(setback) && freed > 0 && (
                <Button
                    kind="quiet"
                    icon="trash-can-outline"
                    label={t('recipients.deleteFinished', { size: size(freed) })}
                    onPress={() => action.run(encrypting.deleteFinished)}
                />
            )}
        </>
    );
}
