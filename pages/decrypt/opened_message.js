import { useApp, useWords } from '../../components/app_context';
import Button from '../../components/button';
import ButtonRow from '../../components/button_row';
import CopyButton from '../../components/copy_button';
import ErrorText from '../../components/error_text';
import LongText from '../../components/long_text';
import Page from '../../components/page';
import Section from '../../components/section';
import Sender from '../../components/sender';
import useAction from '../../components/use_action';
import useClose from '../../components/use_close';
import { messageFile } from '../../services/messages.js';

/** A decrypted message. It is only in memory unless the user saves it. */
export default function OpenedMessage({ text, ...sender }) {
    const { exports } = useApp();
    const { t } = useWords();
    const action = useAction();
    const close = useClose();

    const footer = (
        <>
            <ErrorText error={action.error} />
            <ButtonRow>
                <CopyButton grow text={text} action={action} />
                <Button
                    grow
                    kind="quiet"
                    icon="share-variant"
                    label={t('common.share')}
                    onPress={() => action.run(() => exports.shareText(text, t('text.message')))}
                />
                <Button
                    grow
                    kind="quiet"
                    icon="tray-arrow-down"
                    label={t('common.saveToFiles')}
                    onPress={() => action.run(() => exports.saveFile(messageFile(text)))}
                />
                <Button grow label={t('common.discard')} onPress={close} />
            </ButtonRow>
        </>
    );

    return (
        <Page title={t('result.decrypted')} footer={footer}>
            <Sender {...sender} />
            <Section>
                <LongText text={text} />
            </Section>
        </Page>
    );
}
