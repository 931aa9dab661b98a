import { useEffect, useEffectEvent, useState } from 'react';
import { useApp, useWords } from '../../components/hooks/app_context';
import Button from '../../components/controls/button';
import Page from '../../components/layout/page';
import PasteField from '../../components/controls/paste_field';
import useAction from '../../components/hooks/use_action';
import useArrival from '../../components/hooks/use_arrival';
import OpenedMessage from './opened_message';

export default function OpenMessage() {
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

    if (opened) return <OpenedMessage {...opened} />;

    // Decrypt is not in the footer, where a double tap would go on to copy or share the plaintext.
    return (
        <Page title={t('decrypt.text')}>
            <PasteField
                label={t('text.encrypted')}
                placeholder="DFMSG1:…"
                value={armored}
                onChangeText={setArmored}
                onPaste={open}
                action={action}
            >
                <Button grow label={t('decrypt.submit')} busy={action.busy} onPress={submit} />
            </PasteField>
        </Page>
    );
}
