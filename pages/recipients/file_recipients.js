import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useApp, useWords } from '../../components/hooks/app_context';
import useColumns from '../../components/hooks/use_columns';
import ArrivalOffer from '../../components/layout/arrival_offer';
import Dialog from '../../components/layout/dialog';
import { withStatus } from '../../services/jobs/job_facts.js';
import Recipients from './recipients';
import Selection, { summaryOf } from './selection';
import SelectionList from './selection_list';
import SendAs from './send_as';

export default function FileRecipients() {
    const { job } = useApp();
    const inputs = useStore(job.store, (state) => state.inputs);
    const words = useWords();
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
                notices={<ArrivalOffer type="encrypt" />}
                itemCount={usable.length}
                selection={
                    <Selection
                        usable={usable}
                        skipped={skipped}
                        onOpen={!wide && (() => setListOpen(true))}
                    />
                }
                sendAs={usable.length > 1 && <SendAs />}
                beside={wide && ((envelope) => <SelectionList inputs={listed} header={envelope} />)}
            />
            {/* Outside the people's list, because a browser cannot scroll a list inside another. */}
            {isListOpen && (
                <Dialog
                    list
                    title={summaryOf(usable, words)}
                    closeLabel={words.t('common.done')}
                    onClose={() => setListOpen(false)}
                >
                    <SelectionList inputs={listed} />
                </Dialog>
            )}
        </>
    );
}
