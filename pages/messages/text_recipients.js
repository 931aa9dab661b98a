import { useApp } from '../../components/hooks/app_context';
import Recipients from '../recipients/recipients';

export default function TextRecipients({ navigation }) {
    const { messages } = useApp();

    async function encrypt() {
        await messages.encryptDraft();
        if (navigation.isFocused()) navigation.navigate('TextResult');
        else messages.backToDraft();
    }

    return <Recipients owner={messages} onEncrypt={encrypt} />;
}
