import { useApp, useWords } from '../../components/hooks/app_context';
import ErrorText from '../../components/display/error_text';
import SourceCards from '../../components/controls/source_cards';
import useAction from '../../components/hooks/use_action';

export default function EncryptTab({ navigation }) {
    const { intake } = useApp();
    const { t } = useWords();
    const action = useAction();

    const source = (name, icon, onPress) => ({
        icon,
        title: t(`encrypt.${name}`),
        detail: t(`encrypt.${name}Detail`),
        onPress,
    });

    return (
        <SourceCards
            sources={[
                source('files', 'folder-outline', () =>
                    action.run(() => intake.pickFiles('encrypt')),
                ),
                source('photos', 'image-multiple-outline', () => navigation.navigate('PhotoGrid')),
                source('text', 'text-box-outline', () => navigation.navigate('WriteText')),
            ]}
        >
            <ErrorText error={action.error} />
        </SourceCards>
    );
}
