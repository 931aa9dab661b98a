import { useApp } from '../../components/hooks/app_context';
import Recipients from './recipients';
import Selection from './selection';

export default function FileRecipients() {
    const { job } = useApp();
    return (
        <Recipients owner={job} onEncrypt={job.start}>
            <Selection />
        </Recipients>
    );
}
