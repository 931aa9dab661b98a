import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/controls/button';
import { useVault, useWords } from '../../components/hooks/app_context';
import Icon from '../../components/display/icon';
import Label from '../../components/display/label';
import LaunchNotices from '../../components/layout/launch_notices';
import Note from '../../components/display/note';
import { itemCountsOf, totalSize, withStatus } from '../../services/jobs/job_facts.js';
import { shortFingerprint, withFingerprint } from '../../services/vault/records.js';
import useDistinctName from '../recipients/use_distinct_name';

const NAMES_UNFOLDED = 5;
const NAMES_FOLDED = 3;

/** Someone who has left the vault since can still open the files, so stays listed, by fingerprint. */
function SealedFor({ sender, recipients }) {
    const { t, line } = useWords();
    const everyone = [...useVault('identities'), ...useVault('contacts')];
    const distinctName = useDistinctName();
    const [isFolded, setFolded] = useState(recipients.length > NAMES_UNFOLDED);
    const shown = isFolded ? recipients.slice(0, NAMES_FOLDED) : recipients;

    function nameOf(fingerprint) {
        const person = withFingerprint(everyone, fingerprint);
        return person ? distinctName(person) : shortFingerprint(fingerprint);
    }

    return (
        <View className="max-w-full items-center">
            <Label className="max-w-full text-center">
                {t('result.for', { names: line(shown.map(nameOf)) })}
            </Label>
            {isFolded && (
                <Button
                    kind="link"
                    label={t('result.andMore', { count: recipients.length - shown.length })}
                    onPress={() => setFolded(false)}
                />
            )}
            <Label tone="hint" className="max-w-full text-center">
                {t('sender.from', { name: nameOf(sender) })}
            </Label>
        </View>
    );
}

/** How much was encrypted, into how many files, for whom and from whom. */
export default function SealedSummary({ state }) {
    const { t, size } = useWords();
    const { outputs, sealedFor, sendAs, beforeRestart } = state;
    const { encrypted: count, unencrypted } = itemCountsOf(state);
    const isWhole = !unencrypted && !withStatus(outputs, 'lost').length;
    const done = unencrypted
        ? t('result.doneOf', { count, total: count + unencrypted })
        : t('common.items', { count });

    return (
        <>
            <View className="items-center gap-1 pb-2">
                {isWhole ? (
                    <Icon
                        name="check-circle"
                        size={56}
                        tone="success"
                        label={t('result.encrypted')}
                    />
                ) : (
                    <Icon name="alert-circle-outline" size={56} tone="hint" />
                )}
                <Label kind="title" className="text-center">
                    {count ? `${done} · ${size(totalSize(outputs))}` : done}
                </Label>
                {outputs.length > 1 && sendAs !== 'each' && (
                    <Label kind="strong" className="text-center">
                        {t('parts.inFiles', { count: outputs.length })}
                    </Label>
                )}
                <SealedFor {...sealedFor} />
            </View>
            {beforeRestart?.unencrypted > 0 && (
                <Note icon="alert-outline" tone="ink">
                    {t('restart.unencrypted', { total: beforeRestart.unencrypted })}
                </Note>
            )}
            <LaunchNotices />
        </>
    );
}
