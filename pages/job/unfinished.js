import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Button from '../../components/controls/button';
import ButtonRow from '../../components/controls/button_row';
import { useApp, useWords } from '../../components/hooks/app_context';
import ErrorText from '../../components/display/error_text';
import FileName from '../../components/display/file_name';
import Label from '../../components/display/label';
import Section from '../../components/layout/section';
import CardAdvice from '../../components/people/card_advice';
import {
    canRetry,
    countLeftIn,
    isSpaceError,
    nextStep,
    withStatus,
} from '../../services/jobs/job_facts.js';
import { wantsRepicking } from '../../services/jobs/repicking.js';

/** Whether an error is about the whole job, and so is said once instead of on every row. */
const isAboutJob = (error) =>
    isSpaceError(error) || ['recipient_gone', 'sender_gone'].includes(error?.code);

/** An input that is not done, and why. */
export function UnfinishedRow({ input: { name, error } }) {
    const { t } = useWords();
    return (
        <View className="grow gap-1 rounded-xl bg-card px-4 py-3">
            <FileName kind="strong" name={name} />
            {error && !isAboutJob(error) ? (
                <ErrorText inList error={error} />
            ) : (
                <Label kind="small" tone="hint">
                    {t('result.notDone')}
                </Label>
            )}
        </View>
    );
}

/** What stopped the job as a whole. Finished files that have left the app make room for the rest. */
function JobError({ state: { inputs, outputs, joinError } }) {
    const { t } = useWords();
    const error = joinError ?? inputs.find((input) => isAboutJob(input.error))?.error;
    if (!error) return null;
    const canMakeRoom = withStatus(outputs, 'ready').length > 0;
    return (
        <Section>
            <ErrorText inList error={error} />
            {isSpaceError(error) && canMakeRoom && <Label>{t('space.wayOut')}</Label>}
        </Section>
    );
}

/** What can be done about the inputs that are not done. */
export function Remedies({ state, action }) {
    const { job, intake } = useApp();
    const { t } = useWords();
    const navigation = useNavigation();
    const { inputs, direction } = state;
    const left = countLeftIn(state);
    const toRepick = inputs.filter(wantsRepicking);
    const hasFile = toRepick.some(({ item }) => !item.fromLibrary);
    const hasPhoto = toRepick.some(({ item }) => item.fromLibrary);

    return (
        <>
            <JobError state={state} />
            {(left > 0 || canRetry(state) || toRepick.length > 0) && (
                <ButtonRow>
                    {left > 0 && (
                        <Button
                            grow
                            label={t('result.continue', { count: left })}
                            onPress={job.resume}
                        />
                    )}
                    {canRetry(state) && (
                        <Button
                            grow
                            kind={nextStep(state) === 'retry' ? 'main' : 'quiet'}
                            icon="refresh"
                            label={t('common.retry')}
                            onPress={job.retry}
                        />
                    )}
                    {hasFile && (
                        <Button
                            grow
                            kind="quiet"
                            label={t('result.pickAgain')}
                            onPress={() => action.run(() => intake.pickFiles(direction), 'pick')}
                        />
                    )}
                    {hasPhoto && (
                        <Button
                            grow
                            kind="quiet"
                            label={t(hasFile ? 'selection.addPhotos' : 'result.pickAgain')}
                            onPress={() => navigation.navigate('PhotoGrid')}
                        />
                    )}
                </ButtonRow>
            )}
            <CardAdvice errors={inputs.map(({ error }) => error)} />
        </>
    );
}
