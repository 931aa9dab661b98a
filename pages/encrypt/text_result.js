import { useEffect, useState } from 'react';
import { useApp, useWords } from '../../components/app_context';
import Button from '../../components/button';
import ButtonRow from '../../components/button_row';
import CopyButton from '../../components/copy_button';
import ErrorText from '../../components/error_text';
import Label from '../../components/label';
import LongText from '../../components/long_text';
import Page from '../../components/page';
import Section from '../../components/section';
import useAction from '../../components/use_action';

export default function TextResult({ navigation }) {
    const { exports, messages } = useApp();
    const { t } = useWords();
    const action = useAction();
    const [{ armored, recipientNames }] = useState(messages.store.getState().result);

    useEffect(
        () => navigation.addListener('beforeRemove', messages.dropResult),
        [navigation, messages],
    );

    function done() {
        messages.setDraft('');
        navigation.popToTop();
    }

    const footer = (
        <>
            <ErrorText error={action.error} />
            <ButtonRow>
                <CopyButton grow text={armored} action={action} />
                <Button
                    grow
                    icon="share-variant"
                    label={t('common.share')}
                    onPress={() =>
                        action.run(() => exports.shareText(armored, t('text.encrypted')))
                    }
                />
                <Button grow kind="quiet" label={t('common.done')} onPress={done} />
            </ButtonRow>
        </>
    );

    return (
        <Page title={t('text.encrypted')} footer={footer}>
            <Label kind="strong">{t('result.for', { names: recipientNames.join(', ') })}</Label>
            <Section>
                <LongText mono kind="small" text={armored} />
            </Section>
        </Page>
    );
}
