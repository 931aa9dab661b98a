import { useFocusEffect } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import Button from '../../components/controls/button';
import TextBox from '../../components/controls/text_box';
import { useApp, useWords } from '../../components/hooks/app_context';
import useAction from '../../components/hooks/use_action';
import Dialog from '../../components/layout/dialog';
import Page from '../../components/layout/page';
import { MAX_TEXT_BYTES } from '../../core/index.js';

export default function WriteText({ navigation }) {
    const { messages } = useApp();
    const { t } = useWords();
    const action = useAction();
    const { draft, refusal } = useStore(messages.store);
    const [heldMove, setHeldMove] = useState(null);

    useFocusEffect(messages.enter);
    useEffect(() => {
        function onRemove(event) {
            const { action: move } = event.data;
            // Text that arrives resets the stack, to show this screen anew.
            if (move.type === 'RESET') return;
            if (messages.store.getState().delivery !== 'unknown') return messages.leave();
            event.preventDefault();
            setHeldMove(move);
        }
        return navigation.addListener('beforeRemove', onRemove);
    }, [navigation, messages]);

    function answer(wentThrough) {
        setHeldMove(null);
        messages.answerDelivery(wentThrough);
        messages.leave();
        navigation.dispatch(heldMove);
    }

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
            {heldMove && (
                <Dialog
                    title={t('result.didItGo')}
                    message={t('text.keptIfUnsent')}
                    closeLabel={t('common.no')}
                    onClose={() => answer(false)}
                    confirm={{ label: t('result.itWent'), onPress: () => answer(true) }}
                />
            )}
        </Page>
    );
}
