import { useState } from 'react';
import { View } from 'react-native';
import Button from '../controls/button';
import { useVault, useWords } from '../hooks/app_context';
import useAction from '../hooks/use_action';
import ErrorText from '../display/error_text';
import Label from '../display/label';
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

    function send(chosen) {
        setAsking(false);
        action.run(() => sharing.asText(chosen));
    }

    // The question is not a dialog: a lock while iOS's share sheet stands over a dialog would leave
    // the dialog in place, invisible, to swallow every touch.
    return (
        <>
            <Button
                kind="quiet"
                icon="card-account-details-outline"
                label={t('exchange.send')}
                onPress={() => (choices.length > 1 ? setAsking(!asking) : send(choices[0]))}
                {...props}
            />
            {asking && (
                <View className="rounded-xl border border-line bg-card">
                    <Label kind="heading" role="heading" aria-level={2} className="px-3 pt-3">
                        {t('exchange.which')}
                    </Label>
                    {choices.map((one) => (
                        <PersonRow
                            key={one.id}
                            person={one}
                            starred={one.isDefault}
                            onPress={send}
                        />
                    ))}
                    <Button
                        kind="link"
                        label={t('common.cancel')}
                        onPress={() => setAsking(false)}
                    />
                </View>
            )}
            <ErrorText error={action.error} />
        </>
    );
}
