import { View } from 'react-native';
import { shortFingerprint, twinOf, withFingerprint } from '../../services/vault/records.js';
import { useVault, useWords } from '../hooks/app_context';
import Fingerprint from './fingerprint';
import ImportCardButton from './import_card_button';
import Icon from '../display/icon';
import Label, { Hint } from '../display/label';
import Note, { Warning } from '../display/note';

/**
 * Who a file or message is from. A name appears only if the sender's proof was checked. An unknown
 * sender comes with a way to import their card, unless the screen already `offersCard`.
 */
export default function Sender({ senderFingerprint, senderKnown, offersCard }) {
    const { t } = useWords();
    const everyone = [...useVault('identities'), ...useVault('contacts')];
    const person = withFingerprint(everyone, senderFingerprint);

    if (!person || !senderKnown) {
        const twin = twinOf(senderFingerprint, everyone);
        return (
            <View className="gap-2">
                <Label kind="strong">{t('sender.unknown')}</Label>
                <Fingerprint value={senderFingerprint} />
                {twin ? (
                    <Warning>{t('sender.resembles', { name: twin.name })}</Warning>
                ) : (
                    <Note icon="alert-outline">{t('sender.onlyAClaim')}</Note>
                )}
                {!person && !twin && !offersCard && <ImportCardButton />}
            </View>
        );
    }
    return (
        <View className="flex-row flex-wrap items-center gap-x-2">
            <Label kind="strong" className="shrink">
                {t('sender.from', { name: person.name })}
            </Label>
            {person.verified && (
                <Icon
                    name="check-decagram"
                    size={18}
                    tone="accent"
                    label={t('contacts.verified')}
                />
            )}
            <Hint>{shortFingerprint(senderFingerprint)}</Hint>
        </View>
    );
}
