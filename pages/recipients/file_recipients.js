import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import ErrorText from '../../components/display/error_text';
import Label from '../../components/display/label';
import { useApp, useVault, useWords } from '../../components/hooks/app_context';
import useAction from '../../components/hooks/use_action';
import useBack from '../../components/hooks/use_back';
import useColumns from '../../components/hooks/use_columns';
import ArrivalOffer from '../../components/layout/arrival_offer';
import Dialog from '../../components/layout/dialog';
import LeaveDialog from '../../components/layout/leave_dialog';
import { isPackingAChoice } from '../../services/sending/packing.js';
import { isOwnCopy, usableOf } from '../../services/sending/selection.js';
import Recipients from './recipients';
import Selection, { summaryOf } from './selection';
import SelectionList from './selection_list';
import SendAs from './send_as';
import Setback from './setback';
import useAudience from './use_audience';
import useDistinctName from './use_distinct_name';

/** Asks before Back drops several picked items, or a handed-over copy, which may be the only one. */
function LeaveGuard({ inputs }) {
    const { selection } = useApp();
    const { t } = useWords();
    const losesCopy = inputs.some(({ item }) => isOwnCopy(item));
    const picked = usableOf(inputs).filter(({ item }) => !item.isBorrowed);
    const loss = (losesCopy || picked.length > 1) && 'selection';
    const { question, stay, leave } = useBack(selection.discard, () => loss);
    return (
        <LeaveDialog loss={question} onStay={stay} onLeave={leave}>
            {losesCopy && <Label>{t('leave.handedOver')}</Label>}
        </LeaveDialog>
    );
}

/** "A separate file per item" is easily taken for a file for each person. */
function EachOpensAllQuestion({ recipients, onClose, onEncrypt }) {
    const { t, line } = useWords();
    const names = line(recipients.map(useDistinctName()));
    const action = useAction();
    return (
        <Dialog
            title={t('recipients.everyFileTitle')}
            message={t('recipients.everyFile', { names })}
            onClose={onClose}
            confirm={{ label: t('recipients.encryptForAll'), onPress: () => action.run(onEncrypt) }}
        >
            <ErrorText error={action.error} />
        </Dialog>
    );
}

export default function FileRecipients() {
    const { selection, encrypting } = useApp();
    const inputs = useStore(selection.store, (state) => state.inputs);
    const { recipients } = useAudience(selection);
    const [isAsking, setAsking] = useState(false);
    const { sendAs } = useVault('preferences');
    const words = useWords();
    const { t } = words;
    const [isListOpen, setListOpen] = useState(false);
    const wide = useColumns(330, 16).columns > 1;
    const { usable, skipped, listed } = useMemo(() => {
        const good = usableOf(inputs);
        const bad = inputs.filter(({ error }) => error);
        // Inputs that will be skipped are listed first, so that they are seen.
        return { usable: good, skipped: bad, listed: [...bad, ...good] };
    }, [inputs]);

    async function encrypt() {
        if (await encrypting.needsAsking()) setAsking(true);
        else await encrypting.start();
    }

    return (
        <>
            <Recipients
                owner={selection}
                onEncrypt={encrypt}
                notices={
                    <>
                        <Setback />
                        <ArrivalOffer type="encrypt" />
                    </>
                }
                itemCount={usable.length}
                selection={
                    <Selection
                        usable={usable}
                        skipped={skipped}
                        onOpen={!wide && (() => setListOpen(true))}
                    />
                }
                sendAs={isPackingAChoice(usable, sendAs) && <SendAs inputs={usable} />}
                beside={wide && ((envelope) => <SelectionList inputs={listed} header={envelope} />)}
            />
            <LeaveGuard inputs={inputs} />
            {isAsking && (
                <EachOpensAllQuestion
                    recipients={recipients}
                    onClose={() => setAsking(false)}
                    onEncrypt={encrypting.start}
                />
            )}
            {/* Outside the people's list, because a browser cannot scroll a list inside another. */}
            {isListOpen && (
                <Dialog
                    list
                    title={summaryOf(usable, words)}
                    closeLabel={t('common.done')}
                    onClose={() => setListOpen(false)}
                >
                    <SelectionList inputs={listed} />
                </Dialog>
            )}
        </>
    );
}
