import { useApp, useVault, useWords } from '../../components/hooks/app_context';
import ChoiceRow from '../../components/forms/choice_row';
import ErrorText from '../../components/display/error_text';
import Page from '../../components/layout/page';
import Row from '../../components/controls/row';
import Section from '../../components/layout/section';
import ToggleRow from '../../components/controls/toggle_row';
import useAction from '../../components/hooks/use_action';
import useLoaded from '../../components/hooks/use_loaded';
import { LANGUAGES } from '../../locales';
import { AUTO_LOCK_CHOICES } from '../../services/vault/settings.js';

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
