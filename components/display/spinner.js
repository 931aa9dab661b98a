import { ActivityIndicator } from 'react-native';
import { useColors } from '../../theme/palette';
import { useWords } from '../hooks/app_context';

export default function Spinner({ tone = 'accent', ...props }) {
    const { t } = useWords();
    return (
        <ActivityIndicator color={useColors()[tone]} aria-label={t('common.working')} {...props} />
    );
}
