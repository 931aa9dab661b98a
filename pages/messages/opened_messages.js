import { useApp, useWords } from '../../components/hooks/app_context';
import Button from '../../components/controls/button';
import ButtonRow from '../../components/controls/button_row';
import CopyButton from '../../components/controls/copy_button';
import ErrorText from '../../components/layout/error_text';
import LongText from '../../components/layout/long_text';
import Page from '../../components/layout/page';
import Section from '../../components/layout/section';
import Sender from '../../components/people/sender';
import useAction from '../../components/hooks/use_action';
import useClose from '../../components/hooks/use_close';
import { messageFile } from '../../services/jobs/messages.js';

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
