import { useApp } from '../../components/app_context';
import Recipients from './recipients';

export default function TextRecipients({ navigation }) {
    const { messages } = useApp();
    return (
        <Recipients
            onEncrypt={async () => navigation.navigate('TextResult', await messages.encryptDraft())}
        />
    );
}
