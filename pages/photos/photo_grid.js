import { useEffect, useState } from 'react';
import { Platform, ScrollView } from 'react-native';
import { useStore } from 'zustand';
import Button from '../../components/controls/button';
import EmptyState from '../../components/display/empty_state';
import ErrorText from '../../components/display/error_text';
import Spinner from '../../components/display/spinner';
import { useApp, useWords } from '../../components/hooks/app_context';
import useAction from '../../components/hooks/use_action';
import useClose from '../../components/hooks/use_close';
import useLeaveGuard from '../../components/hooks/use_leave_guard';
import LeaveDialog from '../../components/layout/leave_dialog';
import Page from '../../components/layout/page';
import BehindViewer from '../../components/pictures/behind_viewer';
import Viewer from '../../components/pictures/viewer';
import { PADDED_COLUMN } from '../../theme/layout';
import AssetList from './asset_list';
import LibraryFilters from './library_filters';
import { isGranted, useLibraryAccess } from './use_library';

/** It stays enabled when the last tick has been removed, to take those photos out of the selection. */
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

export default function PhotoGrid({ navigation }) {
    const { library, selection, intake } = useApp();
    const { t } = useWords();
    const action = useAction();
    const close = useClose();
    const access = useLibraryAccess();
    const [filter, setFilter] = useState(library.firstFilter);
    const [large, setLarge] = useState(null);
    const { question, stay, leave } = useLeaveGuard({
        questionFor: () => library.ticks.getState().isChanged && 'ticks',
        onLeave: library.discard,
        onSetAside: library.setAside,
    });
    const leaveDialog = <LeaveDialog loss={question} onStay={stay} onLeave={leave} />;

    // On iOS, a drag from the viewer's edge would otherwise close this screen.
    useEffect(
        () => navigation.setOptions({ gestureEnabled: large ? false : Platform.OS === 'ios' }),
        [navigation, large],
    );

    /** A new selection replaces this screen by itself. An open selection lies under it, so the screen closes. */
    const addToSelection = (add) =>
        action.run(async () => {
            const wasOpen = selection.isOpen();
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
                                onPress={() => addToSelection(() => intake.pickFiles('encrypt'))}
                            />
                            <ErrorText error={action.error} />
                        </EmptyState>
                    )}
                </ScrollView>
                {leaveDialog}
            </Page>
        );
    }

    const selectMore = () => action.run(library.selectMore);

    const footer = (
        <>
            <ErrorText error={action.error} />
            <ContinueButton
                busy={action.busy === 'add'}
                onPress={() => addToSelection(library.confirm)}
            />
        </>
    );

    return (
        <>
            <BehindViewer isCovered={Boolean(large)}>
                <Page list wide title={t('encrypt.photos')} footer={footer}>
                    <AssetList filter={filter} limited={access === 'limited'} onEnlarge={setLarge}>
                        <LibraryFilters
                            filter={filter}
                            onChange={setFilter}
                            onSelectMore={access === 'limited' && selectMore}
                        />
                    </AssetList>
                    {leaveDialog}
                </Page>
            </BehindViewer>
            {large && <Viewer items={[large]} onClose={() => setLarge(null)} />}
        </>
    );
}
