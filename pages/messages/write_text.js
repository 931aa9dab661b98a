import { useStore } from 'zustand';
import { useApp, useWords } from '../../components/hooks/app_context';
import Button from '../../components/controls/button';
import Field from '../../components/controls/field';
import Page from '../../components/layout/page';
import useAction from '../../components/hooks/use_action';

export default function WriteText({ navigation }) {
    const { messages } = useApp();
    const { t } = useWords();
    const action = useAction();
    const draft = useStore(messages.store, (state) => state.draft);

    const next = () =>
        action.run(() => {
            messages.checkDraft();
            messages.resetAudience();
            navigation.navigate('TextRecipients');
        });

    return (
        <Page
            title={t('encrypt.text')}
            footer={<Button label={t('common.continue')} onPress={next} />}
        >
            <Field
                multiline
                label={t('text.message')}
                value={draft}
                onChangeText={messages.setDraft}
                error={action.error}
            />
        </Page>
    );
}
