import { useState } from 'react';
import { useWords } from '../../components/hooks/app_context';
import Button from '../../components/controls/button';
import Dialog from '../../components/layout/dialog';
import ErrorText from '../../components/layout/error_text';
import Gate from '../../components/layout/gate';
import useAction from '../../components/hooks/use_action';

/** Shown when the app cannot start. Starting over is offered only when there is nothing to lose. */
export default function Trouble({ error, onRetry, onStartOver }) {
    const { t } = useWords();
    const action = useAction();
    const [asking, setAsking] = useState(false);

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
            {error.code === 'vault_missing' && (
                <Button
                    kind="quiet"
                    label={t('trouble.startOver')}
                    onPress={() => setAsking(true)}
                />
            )}
            {asking && (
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
