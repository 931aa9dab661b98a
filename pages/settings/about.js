import { View } from 'react-native';
import { useApp, useWords } from '../../components/hooks/app_context';
import Label, { Hint } from '../../components/display/label';
import Page from '../../components/layout/page';
import Section from '../../components/layout/section';

const ALGORITHMS = {
    keyExchange: 'ML-KEM-768 + X25519',
    content: 'AES-256-GCM',
    derivation: 'HKDF-SHA256, HMAC-SHA256',
    password: 'scrypt (N = 2¹⁷, r = 8, p = 1)',
};

/** docs/privacy.md has the same text. */
const PRIVACY_POLICY = ['about.noCollection', 'about.onDevice', 'about.permissions'];

const ENGINES = { node: 'react-native-quick-crypto', webcrypto: 'WebCrypto', noble: 'noble' };

function Fact({ label, value }) {
    return (
        <View className="py-1">
            <Hint>{label}</Hint>
            <Label>{value}</Label>
        </View>
    );
}

export default function About() {
    const { about, core } = useApp();
    const { t } = useWords();
    return (
        <Page readOnly title={t('about.title')}>
            <Section title={t('home.title')}>
                <Label>{t('about.summary')}</Label>
                <Fact label={t('about.version')} value={about.version} />
            </Section>
            <Section title={t('about.privacy')}>
                {PRIVACY_POLICY.map((key) => (
                    <Label key={key}>{t(key)}</Label>
                ))}
            </Section>
            <Section title={t('about.algorithms')}>
                {Object.entries(ALGORITHMS).map(([key, value]) => (
                    <Fact key={key} label={t(`about.${key}`)} value={value} />
                ))}
                <Fact label={t('about.engine')} value={ENGINES[core.engineName]} />
            </Section>
        </Page>
    );
}
