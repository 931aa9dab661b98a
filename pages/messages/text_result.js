import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useApp, useWords } from '../../components/hooks/app_context';
import Button from '../../components/controls/button';
import ButtonRow from '../../components/controls/button_row';
import CopyButton from '../../components/controls/copy_button';
import Dialog from '../../components/layout/dialog';
import ErrorText from '../../components/layout/error_text';
import Label from '../../components/layout/label';
import LongText from '../../components/layout/long_text';
import Page from '../../components/layout/page';
import Section from '../../components/layout/section';
import useAction from '../../components/hooks/use_action';
import WaitingNote from '../../components/layout/waiting_note';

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
