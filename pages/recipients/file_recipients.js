import { useApp } from '../../components/hooks/app_context';
import Recipients from './recipients';
import Selection from './selection';

export default function FileRecipients() {
    const { batch } = useApp();
    return (
        <Recipients onEncrypt={batch.start}>
            <Selection />
        </Recipients>
    );
}
