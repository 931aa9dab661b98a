import { useState } from 'react';
import { FlatList, View } from 'react-native';
import Button from '../../components/controls/button';
import ButtonRow from '../../components/controls/button_row';
import CopyButton from '../../components/controls/copy_button';
import { useApp, useWords } from '../../components/hooks/app_context';
import useAction from '../../components/hooks/use_action';
import useClose from '../../components/hooks/use_close';
import ErrorText from '../../components/display/error_text';
import FolderNote from '../../components/layout/folder_note';
import { Hint } from '../../components/display/label';
import LongText from '../../components/display/long_text';
import Note from '../../components/display/note';
import Page from '../../components/layout/page';
import Section from '../../components/layout/section';
import CardAdvice from '../../components/people/card_advice';
import Sender from '../../components/people/sender';
import { MESSAGE_FILE_NAME, messageFile } from '../../services/messages/messages.js';
import { PADDED_COLUMN } from '../../theme/layout';
import AlsoHeld from '../../components/people/also_held';

/** Copy, Share and Save for one message's text. */
function Actions({ text, copyKind }) {
    const { exports } = useApp();
    const { t } = useWords();
    const action = useAction();
    const [delivery, setDelivery] = useState('unsent');

    async function save() {
        setDelivery('unsent');
        setDelivery(await exports.saveFile(messageFile(text)));
    }

    return (
        <>
            <ErrorText error={action.error} />
            {delivery === 'unconfirmed' && (
                <Note tone="ink">{t('text.maybeSaved', { name: MESSAGE_FILE_NAME })}</Note>
            )}
            {delivery === 'sent' && (
                <Note icon="check" tone="success">
                    {t('result.saved')}
                </Note>
            )}
            <ButtonRow>
                <CopyButton compact kind={copyKind} text={text} action={action} />
                <Button
                    compact
                    kind="quiet"
                    icon="share-variant"
                    label={t('common.shareUnencrypted')}
                    onPress={() => action.run(() => exports.shareText(text, t('text.message')))}
                />
                <Button
                    compact
                    kind="quiet"
                    icon="tray-arrow-down"
                    label={t('common.saveToFiles')}
                    onPress={() => action.run(save)}
                />
            </ButtonRow>
        </>
    );
}

/** The messages of one text, each under its sender. They are only in memory unless saved. */
export default function OpenedMessages({ reading }) {
    const { t } = useWords();
    const close = useClose();
    const messages = reading.found;
    const isAlone = messages.length === 1;
    const anyOpened = messages.some(({ error }) => !error);

    const footer = (
        <>
            {isAlone && <Actions text={messages[0].text} copyKind="main" />}
            <Button kind="quiet" label={t('common.discard')} onPress={close} />
        </>
    );

    const renderMessage = ({ item: { text, error, senderFingerprint, senderKnown }, index }) => (
        <Section>
            {!isAlone && (
                <Hint>{t('common.countOf', { count: index + 1, total: messages.length })}</Hint>
            )}
            {error ? (
                <ErrorText inList error={error} />
            ) : (
                <>
                    <Sender
                        senderFingerprint={senderFingerprint}
                        senderKnown={senderKnown}
                        offersCard={reading.other.text !== ''}
                    />
                    <View className="border-t border-line py-2">
                        <LongText text={text} />
                    </View>
                    {!isAlone && <Actions text={text} copyKind="quiet" />}
                </>
            )}
        </Section>
    );

    return (
        <Page
            list
            title={t(anyOpened ? 'result.decrypted' : 'result.notDecrypted')}
            footer={footer}
        >
            <FlatList
                data={messages}
                renderItem={renderMessage}
                maxToRenderPerBatch={4}
                contentContainerStyle={{ ...PADDED_COLUMN, paddingTop: 0 }}
                ListHeaderComponent={<AlsoHeld reading={reading} />}
                ListFooterComponent={
                    <View className="gap-4">
                        <CardAdvice errors={messages.map(({ error }) => error)} />
                        {anyOpened && <FolderNote />}
                    </View>
                }
            />
        </Page>
    );
}
