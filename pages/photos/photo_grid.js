import { useCallback, useState } from 'react';
import { ScrollView } from 'react-native';
import { useApp, useWords } from '../../components/hooks/app_context';
import Button from '../../components/controls/button';
import EmptyState from '../../components/layout/empty_state';
import ErrorText from '../../components/layout/error_text';
import Page from '../../components/layout/page';
import Spinner from '../../components/layout/spinner';
import useAction from '../../components/hooks/use_action';
import useClose from '../../components/hooks/use_close';
import { PADDED_COLUMN } from '../../theme/layout';
import AssetList from './asset_list';
import LibraryFilters from './library_filters';
import { isGranted, useLibraryAccess } from './use_library';

export default function PhotoGrid() {
    const { library, job, picking } = useApp();
    const { t } = useWords();
    const action = useAction();
    const close = useClose();
    const { access, revision, refresh } = useLibraryAccess();
    const [filter, setFilter] = useState({ albumId: null, type: 'all' });
    const [chosen, setChosen] = useState([]);

    const toggle = useCallback((asset) => {
        setChosen((before) => {
            const rest = before.filter(({ id }) => id !== asset.id);
            return rest.length < before.length ? rest : [...before, asset];
        });
    }, []);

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
                                onPress={() => addToJob(() => picking.files('encrypt'))}
                            />
                            <ErrorText error={action.error} />
                        </EmptyState>
                    )}
                </ScrollView>
            </Page>
        );
    }

    const selectMore = () => action.run(() => library.selectMore().then(refresh), 'more');

    const footer = (
        <>
            <ErrorText error={action.error} />
            <Button
                label={
                    chosen.length
                        ? t('photos.continueWith', { count: chosen.length })
                        : t('common.continue')
                }
                disabled={!chosen.length}
                busy={action.busy === 'add'}
                onPress={() => addToJob(() => library.choose(chosen))}
            />
        </>
    );

    return (
        <Page list title={t('encrypt.photos')} footer={footer}>
            <AssetList
                filter={filter}
                revision={revision}
                limited={access === 'limited'}
                chosen={chosen}
                onToggle={toggle}
            >
                <LibraryFilters
                    filter={filter}
                    onChange={setFilter}
                    onSelectMore={access === 'limited' && selectMore}
                />
            </AssetList>
        </Page>
    );
}
