import { useFocusEffect } from '@react-navigation/native';
import { useStore } from 'zustand';
import Button from '../../components/controls/button';
import TextBox from '../../components/controls/text_box';
import { useApp, useWords } from '../../components/hooks/app_context';
import useAction from '../../components/hooks/use_action';
import useLeaveGuard from '../../components/hooks/use_leave_guard';
import ArrivalOffer from '../../components/layout/arrival_offer';
import Page from '../../components/layout/page';
import { MAX_TEXT_BYTES } from '../../core/index.js';

export default function WriteText({ navigation }) {
    const { messages } = useApp();
    const { t } = useWords();
    const action = useAction();
    const { draft, refusal } = useStore(messages.store);

    useFocusEffect(messages.enter);
    useLeaveGuard({ questionFor: () => null, onLeave: messages.leave });

    function change(text) {
        action.clear();
        messages.setDraft(text);
    }

    const next = () =>
        action.run(() => {
            messages.checkDraft();
            navigation.navigate('TextRecipients');
        });

    return (
        <Page
            title={t('encrypt.text')}
            footer={<Button label={t('common.continue')} onPress={next} />}
        >
            <ArrivalOffer type="text" />
            <TextBox
                label={t('text.message')}
                limit={MAX_TEXT_BYTES}
                value={draft}
                onChangeText={change}
                error={action.error ?? refusal}
            />
        </Page>
    );
}
