import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useStore } from 'zustand';
import Button from '../../components/controls/button';
import { useApp, useWords } from '../../components/hooks/app_context';
import ErrorText from '../../components/display/error_text';
import FolderNote from '../../components/layout/folder_note';
import Label from '../../components/display/label';
import Spinner from '../../components/display/spinner';
import {
    nextStep,
    nextToSend,
    sharesOneByOne,
    suitsPhotos,
    withStatus,
} from '../../services/jobs/job_facts.js';
import { incompleteSetsIn } from '../../services/jobs/sets/received.js';
import DeliveryQuestion from './delivery_question';
import SharePart, { partToConfirmIn } from './share_part';

const WAYS = {
    files: { words: 'common.saveToFiles', icon: 'tray-arrow-down' },
    photos: { words: 'common.saveToPhotos', icon: 'image-outline' },
    share: { words: 'common.share', icon: 'share-variant' },
};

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

/** The ways out of a stopped job. */
export default function Exits({ state, action }) {
    const { sending, library } = useApp();
    const { t } = useWords();
    const navigation = useNavigation();
    // A share shows no progress, unless a browser is downloading its files one by one.
    const isLong = useStore(
        sending.progress,
        (now) => now.isLong && (state.sending !== 'share' || now.done > 0),
    );
    if (isLong && state.sending) return <LongSave />;

    const ready = withStatus(state.outputs, 'ready');
    const isDecrypted = state.direction === 'decrypt';
    const discards = isDecrypted && (ready.length > 0 || incompleteSetsIn(state).length > 0);
    const goesByParts = ready.length > 0 && sharesOneByOne(state);
    const step = nextStep(state);
    const kindOf = (way) => (way === step ? 'main' : 'quiet');
    const ways = isDecrypted
        ? ['files', ready.some(suitsPhotos) && 'photos', 'share']
        : [!goesByParts && 'share', 'files'];

    function exit(way) {
        const count = nextToSend(state, way).length;
        const name = t(WAYS[way].words);
        const showsCount = isDecrypted && state.outputs.length > 1;
        return (
            <Button
                key={way}
                compact
                kind={kindOf(way)}
                icon={WAYS[way].icon}
                label={showsCount ? t('result.withCount', { action: name, count }) : name}
                busy={action.busy === way}
                disabled={!count}
                onPress={() =>
                    action.run(() => sending.send(way, { title: t('common.share') }), way)
                }
            />
        );
    }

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
            {!(goesByParts && partToConfirmIn(state)) && <DeliveryQuestion state={state} />}
            {goesByParts && <SharePart state={state} action={action} />}
            <View className="flex-row gap-1 min-[360px]:gap-2">
                {ready.length > 0 && ways.filter(Boolean).map(exit)}
                <Button
                    compact={ready.length > 0}
                    grow
                    kind={kindOf('leave')}
                    icon={ready.length > 0 && (discards ? 'trash-can-outline' : 'check')}
                    label={t(discards ? 'common.discard' : 'common.done')}
                    disabled={Boolean(state.sending)}
                    onPress={navigation.popToTop}
                />
            </View>
            {ready.length > 0 && <FolderNote />}
        </>
    );
}
