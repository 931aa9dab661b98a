import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { useApp, useWords } from '../../components/hooks/app_context';
import Button from '../../components/controls/button';
import EmptyState from '../../components/layout/empty_state';
import ErrorText from '../../components/layout/error_text';
import Page from '../../components/layout/page';
import Spinner from '../../components/layout/spinner';
import Viewer from '../../components/pictures/viewer';
import useAction from '../../components/hooks/use_action';
import useClose from '../../components/hooks/use_close';
import { PADDED_COLUMN } from '../../theme/layout';
import AssetList from './asset_list';
import LeaveGuard from './leave_guard';
import LibraryFilters from './library_filters';
import { isGranted, useLibraryAccess } from './use_library';

/** With nothing ticked it still serves to take the last of the job's photos out. */
function ContinueButton({ busy, onPress }) {
    const { library } = useApp();
    const { t } = useWords();
    const { numbers, isChanged } = useStore(library.ticks);
    const { preparing } = useStore(library.store);
    const count = numbers.size;
    const label = count ? t('photos.continueWith', { count }) : t('common.continue');
    return (
        <Button
            label={preparing?.count ? t('photos.preparing', preparing) : label}
            disabled={!count && !isChanged}
            busy={busy || Boolean(preparing)}
            onPress={onPress}
        />
    );
}

export default function PhotoGrid() {
    const { library, job, intake } = useApp();
    const { t } = useWords();
    const action = useAction();
    const close = useClose();
    const access = useLibraryAccess();
    const [filter, setFilter] = useState(library.firstFilter);
    const [large, setLarge] = useState(null);

    /** A new job takes this screen's place; one that was open is underneath it. */
    const addToJob = (add) =>
        action.run(async () => {
            const wasOpen = job.store.getState().phase;
            await add();
            if (wasOpen) close();
        }, 'add');

    if (!isGranted(access)) {
        return (
            <Page list title={t('encrypt.photos')}>
                <ScrollView contentContainerStyle={PADDED_COLUMN}>
                    {access === null ? (
                        <Spinner size="large" />
                    ) : (
                        <EmptyState icon="image-off-outline" message={t('photos.denied')}>
                            <Button
                                label={t('common.openSettings')}
                                onPress={() => action.run(library.openSettings)}
                            />
                            <Button
                                kind="quiet"
                                label={t('photos.useFiles')}
                                onPress={() => addToJob(() => intake.pickFiles('encrypt'))}
                            />
                            <ErrorText error={action.error} />
                        </EmptyState>
                    )}
                </ScrollView>
                <LeaveGuard />
            </Page>
        );
    }

    const selectMore = () => action.run(library.selectMore);

    const footer = (
        <>
            <ErrorText error={action.error} />
            <ContinueButton
                busy={action.busy === 'add'}
                onPress={() => addToJob(library.confirm)}
            />
        </>
    );

    return (
        <Page list wide title={t('encrypt.photos')} footer={footer}>
            <AssetList filter={filter} limited={access === 'limited'} onEnlarge={setLarge}>
                <LibraryFilters
                    filter={filter}
                    onChange={setFilter}
                    onSelectMore={access === 'limited' && selectMore}
                />
            </AssetList>
            {large && <Viewer item={large} onClose={() => setLarge(null)} />}
            <LeaveGuard />
        </Page>
    );
}
