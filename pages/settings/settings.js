import { useApp, useVault, useWords } from '../../components/app_context';
import ChoiceRow from '../../components/choice_row';
import ErrorText from '../../components/error_text';
import Page from '../../components/page';
import Row from '../../components/row';
import Section from '../../components/section';
import ToggleRow from '../../components/toggle_row';
import useAction from '../../components/use_action';
import useLoaded from '../../components/use_loaded';
import { LANGUAGES } from '../../locales';
import { AUTO_LOCK_CHOICES } from '../../services/vault_document.js';

export default function Settings({ navigation }) {
    const { vault, biometrics } = useApp();
    const { t, duration } = useWords();
    const action = useAction();
    const config = useVault('config');
    const hasBiometrics = useLoaded(biometrics.isAvailable);

    const setting = (field) => ({
        value: config[field],
        onChange: (value) => action.run(() => vault.configure({ [field]: value })),
    });

    return (
        <Page title={t('settings.title')}>
            <ErrorText error={action.error} />
            <Section title={t('settings.security')}>
                {hasBiometrics && (
                    <ToggleRow
                        label={t('lock.biometric')}
                        value={config.biometricEnabled}
                        onChange={(on) => action.run(on ? biometrics.enable : biometrics.disable)}
                    />
                )}
                <ChoiceRow
                    label={t('settings.autoLock')}
                    options={AUTO_LOCK_CHOICES.map((value) => ({
                        value,
                        label: value ? duration(value) : t('settings.immediately'),
                    }))}
                    {...setting('autoLockSeconds')}
                />
                <Row
                    label={t('settings.changePassword')}
                    onPress={() => navigation.navigate('NewPassword')}
                />
            </Section>
            <Section title={t('settings.appearance')}>
                <ChoiceRow
                    label={t('settings.language')}
                    options={[
                        { value: null, label: t('settings.systemLanguage') },
                        ...LANGUAGES.map(({ tag, name }) => ({ value: tag, label: name })),
                    ]}
                    {...setting('language')}
                />
                <ToggleRow label={t('settings.dark')} {...setting('dark')} />
            </Section>
            <Section>
                <Row label={t('about.title')} onPress={() => navigation.navigate('About')} />
            </Section>
        </Page>
    );
}
