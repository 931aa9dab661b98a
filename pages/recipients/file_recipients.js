import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../../components/hooks/app_context';
import useColumns from '../../components/hooks/use_columns';
import { withStatus } from '../../services/jobs/job_facts.js';
import Recipients from './recipients';
import Selection from './selection';
import SelectionList from './selection_list';
import SendAs from './send_as';

export default function FileRecipients() {
    const { job } = useApp();
    const inputs = useStore(job.store, (state) => state.inputs);
    const wide = useColumns(330, 16).columns > 1;
    const { usable, skipped, listed } = useMemo(() => {
        const good = withStatus(inputs, 'waiting');
        const bad = inputs.filter(({ error }) => error);
        // Those that will be skipped come first, to be seen.
        return { usable: good, skipped: bad, listed: [...bad, ...good] };
    }, [inputs]);

    return (
        <Recipients
            owner={job}
            onEncrypt={job.start}
            isEmpty={!usable.length}
            selection={<Selection usable={usable} skipped={skipped} listed={!wide && listed} />}
            sendAs={usable.length > 1 && <SendAs />}
            beside={wide && ((envelope) => <SelectionList inputs={listed} header={envelope} />)}
        />
    );
}
