import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useStore } from 'zustand';
import Button from '../../components/controls/button';
import { useApp, useWords } from '../../components/hooks/app_context';
import ErrorText from '../../components/layout/error_text';
import FolderNote from '../../components/layout/folder_note';
import Label from '../../components/layout/label';
import Spinner from '../../components/layout/spinner';
import {
    endsOnConfirming,
    nextStep,
    nextToSend,
    suitsPhotos,
    unconfirmedIn,
    withStatus,
} from '../../services/jobs/job_facts.js';

const WAYS = {
    files: { words: 'common.saveToFiles', icon: 'tray-arrow-down' },
    photos: { words: 'common.saveToPhotos', icon: 'image-outline' },
    share: { words: 'common.share', icon: 'share-variant' },
};

/** Android seldom says what became of a share, so the user does. The last one also ends the job. */
function ShareQuestion({ state }) {
    const { job, sending } = useApp();
    const { t } = useWords();
    if (!unconfirmedIn(state).length) return null;
    const isLast = endsOnConfirming(state);

    async function confirm() {
        await sending.answerShare(true);
        if (isLast) await job.close();
    }

    return (
        <View className="flex-row flex-wrap items-center justify-end">
            <Label className="grow basis-32">{t('result.didItGo')}</Label>
            <Button kind="link" label={t('common.no')} onPress={() => sending.answerShare(false)} />
            <Button
                kind="link"
                label={t(isLast ? 'result.sentAndDone' : 'result.itWent')}
                onPress={confirm}
            />
        </View>
    );
}

/** Not a dialog: iOS cannot show one while its own sheet is up. */
function LongSave() {
    const { sending } = useApp();
    const { t } = useWords();
    const { done, count } = useStore(sending.progress);
    return (
        <View className="flex-row items-center gap-3">
            <Spinner />
            <Label kind="strong" className="flex-1">
                {t('progress.saving', { count: Math.min(done + 1, count), total: count })}
            </Label>
            <Button kind="quiet" label={t('common.cancel')} onPress={sending.cancel} />
        </View>
    );
}

/** The ways out of a stopped job, in one row. */
export default function Exits({ state, action }) {
    const { sending, library } = useApp();
    const { t } = useWords();
    const navigation = useNavigation();
    // A share that has got part of the way is a browser's downloads.
    const isLong = useStore(
        sending.progress,
        (now) => now.isLong && (state.sending !== 'share' || now.done > 0),
    );
    if (isLong && state.sending) return <LongSave />;

    const ready = withStatus(state.outputs, 'ready');
    const holdsPlaintext = state.direction === 'decrypt' && ready.length > 0;
    const kindOf = (way) => (way === nextStep(state) ? 'main' : 'quiet');
    const ways = holdsPlaintext
        ? ['files', ready.some(suitsPhotos) && 'photos', 'share']
        : ['share', 'files'];
    const leaveIcon = holdsPlaintext ? 'trash-can-outline' : 'check';

    const exit = (way) => (
        <Button
            key={way}
            compact
            kind={kindOf(way)}
            icon={WAYS[way].icon}
            label={t(WAYS[way].words)}
            busy={action.busy === way}
            disabled={!nextToSend(state, way).length}
            onPress={() => action.run(() => sending.send(way, { title: t('common.share') }), way)}
        />
    );

    return (
        <>
            <ErrorText error={action.error} />
            {action.errorIn(['photos_denied']) && (
                <Button
                    kind="link"
                    label={t('common.openSettings')}
                    onPress={library.openSettings}
                />
            )}
            <ShareQuestion state={state} />
            <View className="flex-row gap-1 min-[360px]:gap-2">
                {ready.length > 0 && ways.filter(Boolean).map(exit)}
                <Button
                    compact={ready.length > 0}
                    grow
                    kind={kindOf('leave')}
                    icon={ready.length > 0 && leaveIcon}
                    label={t(holdsPlaintext ? 'common.discard' : 'common.done')}
                    disabled={Boolean(state.sending)}
                    onPress={navigation.goBack}
                />
            </View>
            {ready.length > 0 && <FolderNote />}
        </>
    );
}
