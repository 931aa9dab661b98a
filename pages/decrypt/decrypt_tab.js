import { useApp, useWords } from '../../components/hooks/app_context';
import ErrorText from '../../components/display/error_text';
import Note from '../../components/display/note';
import SourceCards from '../../components/controls/source_cards';
import useAction from '../../components/hooks/use_action';

export default function DecryptTab({ navigation }) {
    const { intake, about } = useApp();
    const { t } = useWords();
    const action = useAction();

    const sources = [
        {
            icon: 'folder-key-outline',
            title: t('decrypt.files'),
            detail: t('decrypt.filesDetail'),
            onPress: () => action.run(() => intake.pickFiles('decrypt')),
        },
        {
            icon: 'clipboard-text-outline',
            title: t('decrypt.text'),
            detail: t('decrypt.textDetail'),
            onPress: () => navigation.navigate('OpenMessage'),
        },
    ];

    return (
        <SourceCards sources={sources}>
            <ErrorText error={action.error} />
            {about.platform !== 'web' && <Note>{t('decrypt.fromOtherApps')}</Note>}
        </SourceCards>
    );
}
