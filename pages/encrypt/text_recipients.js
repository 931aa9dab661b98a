import { useApp } from '../../components/app_context';
import Recipients from './recipients';

export default function TextRecipients({ navigation }) {
    const { messages } = useApp();

    async function encrypt() {
        await messages.encryptDraft();
        navigation.navigate('TextResult');
    }

    return <Recipients onEncrypt={encrypt} />;
}
