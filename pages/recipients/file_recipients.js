import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useApp, useVault, useWords } from '../../components/hooks/app_context';
import useColumns from '../../components/hooks/use_columns';
import ArrivalOffer from '../../components/layout/arrival_offer';
import Dialog from '../../components/layout/dialog';
import Note from '../../components/display/note';
import { withStatus } from '../../services/jobs/job_facts.js';
import { isPackingAChoice } from '../../services/jobs/run/packing.js';
import Recipients from './recipients';
import Selection, { summaryOf } from './selection';
import SelectionList from './selection_list';
import SendAs from './send_as';

const STOPPED_WORDS = { lock: 'recipients.stoppedByLock', cancel: 'recipients.stoppedByCancel' };

export default function FileRecipients() {
    const { job } = useApp();
    const inputs = useStore(job.store, (state) => state.inputs);
    const stoppedBy = useStore(job.store, (state) => state.stoppedBy);
    const { sendAs } = useVault('preferences');
    const words = useWords();
    const { t } = words;
    const [isListOpen, setListOpen] = useState(false);
    const wide = useColumns(330, 16).columns > 1;
    const { usable, skipped, listed } = useMemo(() => {
        const good = withStatus(inputs, 'waiting');
        const bad = inputs.filter(({ error }) => error);
        // Inputs that will be skipped are listed first, so that they are seen.
        return { usable: good, skipped: bad, listed: [...bad, ...good] };
    }, [inputs]);

    return (
        <>
            <Recipients
                owner={job}
                onEncrypt={job.start}
                notices={
                    <>
                        {stoppedBy && (
                            <Note icon="stop-circle-outline" tone="ink">
                                {t(STOPPED_WORDS[stoppedBy])}
                            </Note>
                        )}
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
