import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Button from '../../components/controls/button';
import ButtonRow from '../../components/controls/button_row';
import { useApp, useWords } from '../../components/hooks/app_context';
import ErrorText from '../../components/layout/error_text';
import FileName from '../../components/layout/file_name';
import Label from '../../components/layout/label';
import { nextStep, withStatus } from '../../services/jobs/job_facts.js';

/** An input that is not done, and why. */
export function UnfinishedRow({ input }) {
    const { t } = useWords();
    return (
        <View className="grow gap-1 rounded-xl bg-card px-4 py-3">
            <FileName kind="strong" name={input.name} />
            {input.error ? (
                <ErrorText inList error={input.error} />
            ) : (
                <Label kind="small" tone="hint">
                    {t('result.notDone')}
                </Label>
            )}
        </View>
    );
}

/** What can be done about the inputs that are not done. */
export function Remedies({ state, action }) {
    const { job, intake } = useApp();
    const { t } = useWords();
    const navigation = useNavigation();
    const { inputs, direction } = state;
    const kindOf = (step) => (step === nextStep(state) ? 'main' : 'quiet');
    const left = withStatus(inputs, 'waiting').length;
    const canRetry = inputs.some(({ status }) => status === 'failed');
    const [stale] = withStatus(inputs, 'stale');
    if (!left && !canRetry && !stale) return null;

    const pickAgain = () =>
        stale.item.fromLibrary
            ? navigation.navigate('PhotoGrid')
            : action.run(() => intake.pickFiles(direction), 'pick');

    return (
        <ButtonRow>
            {left > 0 && (
                <Button grow label={t('result.continue', { count: left })} onPress={job.resume} />
            )}
            {canRetry && (
                <Button
                    grow
                    kind={kindOf('retry')}
                    icon="refresh"
                    label={t('common.retry')}
                    onPress={job.retry}
                />
            )}
            {stale && (
                <Button grow kind="quiet" label={t('result.pickAgain')} onPress={pickAgain} />
            )}
        </ButtonRow>
    );
}
