import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useApp, useVault, useWords } from '../../components/hooks/app_context';
import Segments from '../../components/controls/segments';
import CreateIdentity from './create_identity';
import DamagedIdentities from './damaged_identities';
import RestoreIdentity from './restore_identity';

const FORMS = { create: CreateIdentity, restore: RestoreIdentity };

export default function AddIdentity({ navigation }) {
    const { restoring } = useApp();
    const { t } = useWords();
    const hasNone = useVault('identities').length === 0;
    const isRestoring = useStore(restoring.store, (state) => state.underWay);
    // A restore that ends does not change the mode, or Create would show as the screen slides away.
    const [mode, setMode] = useState('create');
    if (isRestoring && mode !== 'restore') setMode('restore');
    const Form = FORMS[mode];

    // Leaving the screen ends the restore. A lock, which also unmounts the screen, does not.
    useEffect(() => navigation.addListener('beforeRemove', restoring.end), [navigation, restoring]);

    function change(chosen) {
        if (chosen === mode) return;
        if (chosen === 'restore') restoring.begin();
        else restoring.end();
        setMode(chosen);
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
