import { useEffect, useState } from 'react';
import { useApp, useVault, useWords } from '../../components/hooks/app_context';
import Segments from '../../components/controls/segments';
import useArrival from '../../components/hooks/use_arrival';
import CreateIdentity from './create_identity';
import DamagedIdentities from './damaged_identities';
import RestoreIdentity from './restore_identity';

const FORMS = { create: CreateIdentity, restore: RestoreIdentity };

export default function AddIdentity({ navigation }) {
    const { restoring, inbox } = useApp();
    const { t } = useWords();
    const arrival = useArrival();
    const hasNone = useVault('identities').length === 0;
    const [mode, setMode] = useState(
        arrival || restoring.store.getState().underWay ? 'restore' : 'create',
    );
    const Form = FORMS[mode];

    useEffect(() => {
        if (!arrival) return;
        restoring.begin(arrival);
        inbox.dismiss(arrival.id);
    }, [arrival, restoring, inbox]);

    // Leaving ends the step. A lock, which also unmounts the screen, does not.
    useEffect(() => navigation.addListener('beforeRemove', restoring.end), [navigation, restoring]);

    function change(chosen) {
        if (chosen === mode) return;
        setMode(chosen);
        if (chosen === 'restore') restoring.begin();
        else restoring.end();
    }

    return (
        <Form navigation={navigation}>
            <Segments
                options={Object.keys(FORMS).map((value) => ({
                    value,
                    label: t(`identities.${value}`),
                }))}
                value={mode}
                onChange={change}
            />
            {hasNone && <DamagedIdentities />}
        </Form>
    );
}
