import { useState } from 'react';
import { useWords } from '../../components/hooks/app_context';
import Button from '../../components/controls/button';
import Dialog from '../../components/layout/dialog';
import ErrorText from '../../components/display/error_text';
import Gate from '../../components/layout/gate';
import useAction from '../../components/hooks/use_action';
import EraseDialog from '../lock/erase_dialog';

/** Shown when the app cannot start. Starting over is offered only when no retry or update can help. */
export default function Trouble({ error, onRetry, onStartOver }) {
    const { t } = useWords();
    const action = useAction();
    const [asking, setAsking] = useState(false);

    const isMissing = error.code === 'vault_missing';
    const isCorrupt = error.code === 'vault_corrupt';

    function startOver() {
        setAsking(false);
        action.run(onStartOver);
    }

    return (
        <Gate title={t('trouble.title')}>
            <ErrorText error={action.error ?? error} />
            <Button
                kind="glow"
                label={t('common.retry')}
                busy={action.busy}
                onPress={() => action.run(onRetry)}
            />
            {(isMissing || isCorrupt) && (
                <Button
                    kind="quiet"
                    label={t('trouble.startOver')}
                    onPress={() => setAsking(true)}
                />
            )}
            {asking && isCorrupt && <EraseDialog onClose={() => setAsking(false)} />}
            {asking && isMissing && (
                <Dialog
                    title={t('trouble.startOver')}
                    message={t('trouble.startOverWarning')}
                    onClose={() => setAsking(false)}
                    confirm={{ kind: 'danger', label: t('trouble.startOver'), onPress: startOver }}
                />
            )}
        </Gate>
    );
}
