import { useFocusEffect } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import Button from '../../components/controls/button';
import TextBox from '../../components/controls/text_box';
import { useApp, useWords } from '../../components/hooks/app_context';
import useAction from '../../components/hooks/use_action';
import Page from '../../components/layout/page';
import { MAX_TEXT_BYTES } from '../../core/index.js';

export default function WriteText({ navigation }) {
    const { messages } = useApp();
    const { t } = useWords();
    const action = useAction();
    const { draft, refusal } = useStore(messages.store);

    useFocusEffect(messages.enter);
    useEffect(() => {
        // Text that arrives resets the stack, to show this screen anew.
        const onRemove = ({ data }) => data.action.type !== 'RESET' && messages.leave();
        return navigation.addListener('beforeRemove', onRemove);
    }, [navigation, messages]);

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
