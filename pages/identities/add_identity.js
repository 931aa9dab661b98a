import { useState } from 'react';
import { useWords } from '../../components/hooks/app_context';
import Segments from '../../components/controls/segments';
import useArrival from '../../components/hooks/use_arrival';
import CreateIdentity from './create_identity';
import RestoreIdentity from './restore_identity';

const FORMS = { create: CreateIdentity, restore: RestoreIdentity };

export default function AddIdentity({ navigation }) {
    const { t } = useWords();
    const arrival = useArrival();
    const [mode, setMode] = useState(arrival ? 'restore' : 'create');
    const Form = FORMS[mode];

    return (
        <Form navigation={navigation} arrival={arrival}>
            <Segments
                options={Object.keys(FORMS).map((value) => ({
                    value,
                    label: t(`identities.${value}`),
                }))}
                value={mode}
                onChange={setMode}
            />
        </Form>
    );
}
