import { View } from 'react-native';
import { useApp, useWords } from '../../components/hooks/app_context';
import RemedyNote from '../../components/controls/remedy_note';
import ChoiceRow from '../../components/forms/choice_row';
import Segments from '../../components/controls/segments';
import useLoaded from '../../components/hooks/use_loaded';
import { visibleName } from '../../services/names.js';
import { WIDE_COLUMN } from '../../theme/layout';

const TYPES = ['all', 'photo', 'video'];

/** What stands above the grid: the album, the kind of media, and the way to wider access. */
export default function LibraryFilters({ filter, onChange, onSelectMore }) {
    const { library } = useApp();
    const { t } = useWords();
    const albums = useLoaded(library.albums) ?? [];

    return (
        <View className="gap-2 px-4 pb-1" style={WIDE_COLUMN}>
            <Segments
                options={TYPES.map((value) => ({ value, label: t(`photos.types.${value}`) }))}
                value={filter.type}
                onChange={(type) => onChange({ ...filter, type })}
            />
            {albums.length > 0 && (
                <ChoiceRow
                    label={t('photos.album')}
                    options={[
                        { value: null, label: t('photos.allAlbums') },
                        ...albums.map(({ id, title }) => ({
                            value: id,
                            label: visibleName(title),
                        })),
                    ]}
                    value={filter.albumId}
                    onChange={(albumId) => onChange({ ...filter, albumId })}
                />
            )}
            {onSelectMore && (
                <RemedyNote
                    message={t('photos.limited')}
                    remedy={t('photos.selectMore')}
                    onPress={onSelectMore}
                />
            )}
        </View>
    );
}
