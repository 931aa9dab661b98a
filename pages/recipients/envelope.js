import { useNavigation } from '@react-navigation/native';
import { View, useWindowDimensions } from 'react-native';
import Button from '../../components/controls/button';
import Label from '../../components/display/label';
import { Warning } from '../../components/display/note';
import ChoiceRow from '../../components/forms/choice_row';
import { useVault, useWords } from '../../components/hooks/app_context';
import useShortWindow from '../../components/hooks/use_short_window';
import { shortFingerprint } from '../../services/vault/records.js';
import useAudience from './use_audience';

function SenderRow({ sender, onChange }) {
    const { t, line } = useWords();
    const options = useVault('identities').map(({ id, name, fingerprint }) => ({
        value: id,
        label: line([name, shortFingerprint(fingerprint)], ' · '),
    }));
    return (
        <ChoiceRow
            compact
            label={t('recipients.sender')}
            options={options}
            value={sender?.id}
            onChange={onChange}
        />
    );
}

/** What is sent, how and from whom, on one card. Only the sender is there for a message. */
export default function Envelope({ owner, selection, sendAs }) {
    const { t } = useWords();
    const navigation = useNavigation();
    const { sender } = useAudience(owner);
    const hasIdentity = useVault('identities').length > 0;
    const { fontScale } = useWindowDimensions();
    const sideBySide = useShortWindow() && fontScale < 1.3;

    return (
        <View className="rounded-xl bg-card">
            {selection && <View className="border-b border-line">{selection}</View>}
            <View className={`pl-3 pr-2 ${sideBySide ? '-mt-1 flex-row gap-2' : 'py-1'}`}>
                {sendAs && <View className={sideBySide ? 'max-w-[60%] grow' : ''}>{sendAs}</View>}
                {hasIdentity && (
                    <View className="min-w-0 shrink grow">
                        <SenderRow sender={sender} onChange={owner.audience.setSender} />
                    </View>
                )}
            </View>
            {hasIdentity && !sender && (
                <View className="px-3 pb-2">
                    <Warning>{t('errors.sender_deleted')}</Warning>
                </View>
            )}
            {!hasIdentity && (
                <View className="gap-2 p-3">
                    <Label>{t('errors.no_identity')}</Label>
                    <Button
                        label={t('identities.add')}
                        onPress={() => navigation.navigate('AddIdentity')}
                    />
                </View>
            )}
        </View>
    );
}
