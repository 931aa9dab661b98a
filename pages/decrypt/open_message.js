import { useEffect, useEffectEvent, useState } from 'react';
import { useApp, useWords } from '../../components/app_context';
import Button from '../../components/button';
import ButtonRow from '../../components/button_row';
import CopyButton from '../../components/copy_button';
import ErrorText from '../../components/error_text';
import LongText from '../../components/long_text';
import Page from '../../components/page';
import PasteField from '../../components/paste_field';
import Section from '../../components/section';
import Sender from '../../components/sender';
import useAction from '../../components/use_action';
import useArrival from '../../components/use_arrival';

export default function OpenMessage({ navigation }) {
    const { messages } = useApp();
    const { t } = useWords();
    const action = useAction();
    const arrival = useArrival();
    const [armored, setArmored] = useState(arrival?.text ?? '');
    const [opened, setOpened] = useState(null);

    const open = async (text) => setOpened(await messages.open(text));
    const submit = () => action.run(() => open(armored));

    const openArrival = useEffectEvent(() => arrival && submit());
    useEffect(() => {
        openArrival();
    }, []);

    if (opened) {
        const footer = (
            <>
                <ErrorText error={action.error} />
                <ButtonRow>
                    <CopyButton grow text={opened.text} action={action} />
                    <Button grow label={t('common.done')} onPress={navigation.goBack} />
                </ButtonRow>
            </>
        );
        return (
            <Page title={t('result.decrypted')} footer={footer}>
                <Sender {...opened} />
                <Section>
                    <LongText text={opened.text} />
                </Section>
            </Page>
        );
    }

    return (
        <Page
            title={t('decrypt.text')}
            footer={<Button label={t('decrypt.submit')} busy={action.busy} onPress={submit} />}
        >
            <PasteField
                label={t('text.encrypted')}
                placeholder="DFMSG1:…"
                value={armored}
                onChangeText={setArmored}
                onPaste={open}
                action={action}
            />
        </Page>
    );
}
