import { View } from 'react-native';
import Button from '../../components/controls/button';
import { useApp, useVault, useWords } from '../../components/hooks/app_context';
import useAction from '../../components/hooks/use_action';
import ErrorText from '../../components/display/error_text';
import FileName from '../../components/display/file_name';
import Label from '../../components/display/label';
import Section from '../../components/layout/section';
import { safeFileName } from '../../services/files/file_names.js';
import { nextStep } from '../../services/jobs/job_facts.js';
import { incompleteSetsIn } from '../../services/jobs/sets/received.js';
import { withFingerprint } from '../../services/vault/records.js';
import useDistinctName from '../recipients/use_distinct_name';

const RANGES_NAMED = 5;
const ITEMS_NAMED = 3;

const COVERAGE_WORDS = {
    waiting: 'parts.itemWaiting',
    complete: 'parts.itemUnjoined',
    damaged: 'errors.damaged',
};

/** "2, 4–6, …" */
function listOf(ranges) {
    const named = ranges
        .slice(0, RANGES_NAMED)
        .map(([first, last]) => (first === last ? first : `${first}–${last}`));
    return [...named, ...(ranges.length > RANGES_NAMED ? ['…'] : [])].join(', ');
}

/** Which parts to look for. Only those below the highest that has come are known by number. */
function Missing({ set: { have, count, missing, split } }) {
    const { t } = useWords();
    if (missing.length) {
        const isOne = missing.length === 1 && missing[0][0] === missing[0][1];
        return (
            <Label>
                {t(isOne ? 'parts.missingOne' : 'parts.missing', { numbers: listOf(missing) })}
            </Label>
        );
    }
    const accountedFor = have + split.filter(({ coverage }) => coverage !== 'waiting').length;
    return accountedFor < count && <Label>{t('parts.restIsLater')}</Label>;
}

function IncompleteSet({ set }) {
    const { t } = useWords();
    const everyone = [...useVault('identities'), ...useVault('contacts')];
    const nameOf = useDistinctName();
    const { sender, have, count, split } = set;
    const person = sender.senderKnown && withFingerprint(everyone, sender.senderFingerprint);

    return (
        <View testID="incomplete-set" className="gap-1">
            <Label kind="title">{t('parts.itemsOf', { have, count })}</Label>
            <Label kind="small" tone="hint">
                {person ? t('sender.from', { name: nameOf(person) }) : t('sender.unknown')}
            </Label>
            <Missing set={set} />
            {split.slice(0, ITEMS_NAMED).map(({ id, meta, coverage }) => (
                <View key={id} className="pt-1">
                    <FileName kind="strong" name={safeFileName(meta.name)} />
                    <Label kind="small" tone={coverage === 'damaged' ? 'error' : 'hint'}>
                        {t(COVERAGE_WORDS[coverage])}
                    </Label>
                </View>
            ))}
            {split.length > ITEMS_NAMED && (
                <Label kind="small" tone="hint">
                    {t('result.andMore', { count: split.length - ITEMS_NAMED })}
                </Label>
            )}
        </View>
    );
}

/** What each set on a decrypted result still lacks, and the way to supply it. */
export default function IncompleteSets({ state }) {
    const { intake } = useApp();
    const { t } = useWords();
    const action = useAction();
    const sets = incompleteSetsIn(state);
    if (!sets.length) return null;

    return (
        <Section>
            <View className="gap-3">
                {sets.map((set) => (
                    <IncompleteSet key={set.id} set={set} />
                ))}
                <ErrorText error={action.error} />
                <Button
                    kind={nextStep(state) === 'parts' ? 'main' : 'quiet'}
                    icon="file-plus-outline"
                    label={t('parts.add')}
                    disabled={Boolean(state.sending)}
                    onPress={() => action.run(() => intake.pickFiles('decrypt'))}
                />
            </View>
        </Section>
    );
}
