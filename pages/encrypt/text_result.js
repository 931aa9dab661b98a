import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useApp, useWords } from '../../components/app_context';
import Button from '../../components/button';
import ButtonRow from '../../components/button_row';
import CopyButton from '../../components/copy_button';
import Dialog from '../../components/dialog';
import ErrorText from '../../components/error_text';
import Label from '../../components/label';
import LongText from '../../components/long_text';
import Page from '../../components/page';
import Section from '../../components/section';
import useAction from '../../components/use_action';
import WaitingNote from '../../components/waiting_note';

const isDone = (move) => move.type === 'POP_TO_TOP';

export default function TextResult({ navigation }) {
    const { exports, messages } = useApp();
    const { t } = useWords();
    const action = useAction();
    const [{ armored, recipientNames }] = useState(messages.store.getState().result);
    const [heldMove, setHeldMove] = useState(null);

    function leave(move) {
        setHeldMove(null);
        messages.dropResult({ withDraft: isDone(move) });
        navigation.dispatch(move);
    }

    // Going back to the draft loses nothing. Done does, and so does Back once a lock has taken it.
    usePreventRemove(true, ({ data: { action: move } }) => {
        const { draft, sent } = messages.store.getState();
        if (sent || (draft && !isDone(move))) leave(move);
        else setHeldMove(move);
    });

    async function share() {
        if (await exports.shareText(armored, t('text.encrypted'))) messages.markSent();
    }

    const footer = (
        <>
            <ErrorText error={action.error} />
            <ButtonRow>
                <CopyButton grow text={armored} action={action} onCopied={messages.markSent} />
                <Button
                    grow
                    icon="share-variant"
                    label={t('common.share')}
                    onPress={() => action.run(share)}
                />
                <Button grow kind="quiet" label={t('common.done')} onPress={navigation.popToTop} />
            </ButtonRow>
        </>
    );

    return (
        <Page title={t('text.encrypted')} footer={footer}>
            <Label kind="strong">{t('result.for', { names: recipientNames.join(', ') })}</Label>
            <WaitingNote />
            <Section>
                <LongText mono kind="small" text={armored} />
            </Section>
            {heldMove && (
                <Dialog
                    title={t('leave.unsentTitle')}
                    message={t('leave.unsentText')}
                    onClose={() => setHeldMove(null)}
                    confirm={{
                        kind: 'danger',
                        label: t('common.discard'),
                        onPress: () => leave(heldMove),
                    }}
                />
            )}
        </Page>
    );
}
