import { memo } from 'react';
import { View } from 'react-native';
import Icon from '../../components/display/icon';
import Label from '../../components/display/label';
import NameAndMore from '../../components/display/name_and_more';
import Note from '../../components/display/note';
import { useWords } from '../../components/hooks/app_context';
import { kindOf, typeOf } from '../../core/file_types.js';

const isMedia = ({ name, item }) => kindOf(typeOf(name, item.mime)) !== 'file';

/** Inputs that will be skipped for one reason: the first by name, and a count of the rest. */
function Skipped({ inputs: [first, ...others] }) {
    const words = useWords();
    return (
        <View className="flex-row gap-2">
            <Icon name="alert-circle-outline" size={18} tone="error" />
            <View className="flex-1">
                <NameAndMore kind="small" tone="error" name={first.name} more={others.length} />
                <Label kind="small" tone="error">
                    {words.error(first.error).message}
                </Label>
            </View>
        </View>
    );
}

/** Notes on inputs that will be skipped, and on hidden data that goes with the others. */
export default memo(function SelectionNotes({ usable, skipped }) {
    const { t } = useWords();
    const codes = [...new Set(skipped.map(({ error }) => error.code))];
    const hasMedia = usable.some(isMedia);
    const mayLackLocation = usable.some(({ item }) => item.mayLackLocation);
    if (!codes.length && !hasMedia) return null;

    return (
        <View className="pointer-events-none -mt-1 gap-1 px-3 pb-1.5">
            {codes.map((code) => (
                <Skipped key={code} inputs={skipped.filter(({ error }) => error.code === code)} />
            ))}
            {hasMedia && (
                <Note icon="map-marker-outline">
                    {t(mayLackLocation ? 'selection.locationRemoved' : 'selection.location')}
                </Note>
            )}
            {usable.some(({ item }) => item.motion) && (
                <Note icon="motion-play-outline">{t('selection.motion')}</Note>
            )}
        </View>
    );
});
