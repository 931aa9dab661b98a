import { useState } from 'react';
import Button from '../controls/button';
import { useVault, useWords } from '../hooks/app_context';
import useAction from '../hooks/use_action';
import Dialog from '../layout/dialog';
import ErrorText from '../layout/error_text';
import PersonRow from './person_row';
import useCardSharing from './use_card_sharing';

/**
 * Shares the card of `identity`. Without one, it asks which if there are several: the wrong card
 * would tie two identities together. Other props go to the button.
 */
export default function SendMyCard({ identity, ...props }) {
    const { t } = useWords();
    const action = useAction();
    const sharing = useCardSharing();
    const identities = useVault('identities');
    const [asking, setAsking] = useState(false);
    const choices = identity ? [identity] : identities;
    if (!choices.length) return null;

    // iOS puts the share sheet on the dialog, and would take it down with the dialog.
    const send = (chosen) => action.run(() => sharing.asText(chosen)).then(() => setAsking(false));

    return (
        <>
            <Button
                kind="quiet"
                icon="card-account-details-outline"
                label={t('exchange.send')}
                onPress={() => (choices.length > 1 ? setAsking(true) : send(choices[0]))}
                {...props}
            />
            <ErrorText error={action.error} />
            {asking && (
                <Dialog title={t('exchange.which')} onClose={() => setAsking(false)}>
                    {choices.map((one) => (
                        <PersonRow
                            key={one.id}
                            person={one}
                            starred={one.isDefault}
                            onPress={send}
                        />
                    ))}
                </Dialog>
            )}
        </>
    );
}
