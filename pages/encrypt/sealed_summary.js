import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/controls/button';
import { useVault, useWords } from '../../components/hooks/app_context';
import Icon from '../../components/layout/icon';
import Label from '../../components/layout/label';
import { totalSize, withStatus } from '../../services/jobs/job_facts.js';
import { resolveAudience } from '../../services/people/audience.js';

const NAMES_UNFOLDED = 5;
const NAMES_FOLDED = 3;

function Audience({ audience }) {
    const { t } = useWords();
    const people = { identities: useVault('identities'), contacts: useVault('contacts') };
    const { sender, recipients } = resolveAudience(audience, people);
    const [isFolded, setFolded] = useState(recipients.length > NAMES_UNFOLDED);
    const shown = isFolded ? recipients.slice(0, NAMES_FOLDED) : recipients;

    return (
        <View className="max-w-full items-center">
            <Label className="max-w-full text-center">
                {t('result.for', { names: shown.map(({ name }) => name).join(', ') })}
            </Label>
            {isFolded && (
                <Button
                    kind="link"
                    label={t('result.andMore', { count: recipients.length - shown.length })}
                    onPress={() => setFolded(false)}
                />
            )}
            <Label tone="hint" className="max-w-full text-center">
                {t('sender.from', { name: sender?.name })}
            </Label>
        </View>
    );
}

/** How much was encrypted, for whom and from whom. */
export default function SealedSummary({ inputs, outputs, audience }) {
    const { t, size } = useWords();
    const count = withStatus(inputs, 'done').length;
    const isWhole = count === inputs.length;
    const done = isWhole
        ? t('common.items', { count })
        : t('result.doneOf', { count, total: inputs.length });

    return (
        <View className="items-center gap-1 pb-2">
            {isWhole ? (
                <Icon name="check-circle" size={56} tone="success" label={t('result.encrypted')} />
            ) : (
                <Icon name="alert-circle-outline" size={56} tone="hint" />
            )}
            <Label kind="title" className="text-center">
                {count ? `${done} · ${size(totalSize(outputs))}` : done}
            </Label>
            <Audience audience={audience} />
        </View>
    );
}
