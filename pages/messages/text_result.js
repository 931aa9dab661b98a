import { useState } from 'react';
import { useStore } from 'zustand';
import { useApp, useVault, useWords } from '../../components/hooks/app_context';
import Button from '../../components/controls/button';
import ButtonRow from '../../components/controls/button_row';
import CopyButton from '../../components/controls/copy_button';
import DeliveryDialog from '../../components/layout/delivery_dialog';
import LeaveDialog from '../../components/layout/leave_dialog';
import ErrorText from '../../components/display/error_text';
import Label from '../../components/display/label';
import LongText from '../../components/display/long_text';
import Note from '../../components/display/note';
import Page from '../../components/layout/page';
import Section from '../../components/layout/section';
import useAction from '../../components/hooks/use_action';
import useLeaveGuard from '../../components/hooks/use_leave_guard';
import WaitingNote from '../../components/layout/waiting_note';
import Sender from '../../components/people/sender';
import { withFingerprint } from '../../services/vault/records.js';
import { useNameOfKey } from '../recipients/use_distinct_name';

const isDone = (move) => move.type === 'POP_TO_TOP';

export default function TextResult({ navigation }) {
    const { exports, messages } = useApp();
    const { t, line } = useWords();
    const action = useAction();
    const everyone = [...useVault('identities'), ...useVault('contacts')];
    const [{ armored, sender, recipients }] = useState(messages.store.getState().result);
    const { draft, delivery } = useStore(messages.store);
    const title = t('text.encrypted');
    const nameOf = useNameOfKey();

    const { question, stay, leave } = useLeaveGuard({
        // Done deletes the message. So does Back, if a lock has removed the draft to go back to.
        questionFor: (move) => delivery !== 'sent' && (isDone(move) || !draft) && 'unsentText',
        onLeave: (move) => (isDone(move) ? messages.discard() : messages.backToDraft()),
    });

    const sending = (share) => () => action.run(async () => messages.noteDelivery(await share()));

    const footer = (
        <>
            <ErrorText error={action.error} />
            <ButtonRow>
                <Button
                    compact
                    icon="share-variant"
                    label={t('common.share')}
                    onPress={sending(() => exports.shareText(armored, title))}
                />
                <Button
                    compact
                    kind="quiet"
                    icon="file-outline"
                    label={t('identities.shareFile')}
                    onPress={sending(() => exports.shareFile(messages.resultFile(), title))}
                />
                <CopyButton
                    compact
                    text={armored}
                    action={action}
                    onCopied={() => messages.noteDelivery('sent')}
                />
            </ButtonRow>
            <Button kind="quiet" label={t('common.done')} onPress={navigation.popToTop} />
        </>
    );

    return (
        <Page title={title} footer={footer}>
            <Sender senderKnown senderFingerprint={sender} />
            <Label kind="strong">{t('result.for', { names: line(recipients.map(nameOf)) })}</Label>
            {recipients.some((one) => !withFingerprint(everyone, one)) && (
                <Note tone="error">{t('text.formerKey')}</Note>
            )}
            <Note>{t('text.fileIsSafer')}</Note>
            <WaitingNote />
            <Section>
                <LongText mono kind="small" text={armored} />
            </Section>
            <DeliveryDialog delivery={delivery} onAnswer={messages.answerDelivery} />
            <LeaveDialog loss={question} onStay={stay} onLeave={leave} />
        </Page>
    );
}
