import { useNavigation } from '@react-navigation/native';
import Button from '../controls/button';
import { useWords } from '../hooks/app_context';

/** Opens the import screen, which ticks new contacts for `tickFor` if given. Other props go to the button. */
export default function ImportCardButton({ tickFor, ...props }) {
    const { t } = useWords();
    const navigation = useNavigation();
    return (
        <Button
            kind="quiet"
            icon="account-plus-outline"
            label={t('contacts.import')}
            onPress={() => navigation.navigate('ImportCard', { tickFor })}
            {...props}
        />
    );
}
