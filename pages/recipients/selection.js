import { useNavigation } from '@react-navigation/native';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';
import { useApp, useWords } from '../../components/hooks/app_context';
import Button from '../../components/controls/button';
import ErrorText from '../../components/layout/error_text';
import Icon from '../../components/layout/icon';
import Label from '../../components/layout/label';
import Note from '../../components/layout/note';
import Section from '../../components/layout/section';
import Thumbnail from '../../components/pictures/thumbnail';
import useAction from '../../components/hooks/use_action';
import { withStatus } from '../../services/jobs/job_facts.js';
import Touchable from '../../components/controls/touchable';

const TILE = 96;
const NAMES_LISTED = 3;

function Tile({ entry, onRemove }) {
    const { t, size } = useWords();
    const { name, item, error } = entry;
    const sizeText = entry.size === null ? '' : size(entry.size);
    return (
        <View style={{ width: TILE }} className="mr-2 gap-0.5">
            <View className="overflow-hidden rounded-lg">
                <Thumbnail item={item} size={TILE} />
            </View>
            <Label kind="small" numberOfLines={1} ellipsizeMode="middle">
                {name}
            </Label>
            <Label kind="small" tone={error ? 'error' : 'hint'} numberOfLines={1}>
                {error ? t('selection.skipped') : sizeText}
            </Label>
            <Touchable
                accessibilityRole="button"
                aria-label={t('selection.remove', { name })}
                onPress={() => onRemove([entry.id])}
                className="absolute right-0 top-0 h-11 w-11 items-end p-1"
            >
                <View className="rounded-full bg-black/70 p-1">
                    <Icon name="close" size={18} tone="onFill" />
                </View>
            </Touchable>
        </View>
    );
}

/** One line for each reason that items will be skipped, with the first of their names. */
function Skipped({ entries }) {
    const words = useWords();
    const codes = [...new Set(entries.map(({ error }) => error.code))];
    return codes.map((code) => {
        const affected = entries.filter(({ error }) => error.code === code);
        const names = affected.slice(0, NAMES_LISTED).map(({ name }) => name);
        if (affected.length > NAMES_LISTED) names.push(`+${affected.length - NAMES_LISTED}`);
        return (
            <Note key={code} icon="alert-circle-outline" tone="error">
                {`${names.join(', ')}\n${words.error(affected[0].error).message}`}
            </Note>
        );
    });
}

/** The items about to be encrypted. Those that will be skipped come first, to be seen. */
export default function Selection() {
    const { job, picking } = useApp();
    const { t, size } = useWords();
    const navigation = useNavigation();
    const action = useAction();
    const entries = useStore(job.store, (state) => state.inputs);
    const usable = withStatus(entries, 'waiting');
    const skipped = entries.filter(({ error }) => error);

    const total = size(usable.reduce((sum, entry) => sum + (entry.size ?? 0), 0));
    const known = usable.filter((entry) => entry.size !== null).length;
    const summary = [t('common.items', { count: usable.length })];
    if (known)
        summary.push(known < usable.length ? t('selection.atLeast', { size: total }) : total);

    return (
        <Section title={summary.join(' · ')}>
            <FlatList
                horizontal
                testID="selection"
                data={[...skipped, ...usable]}
                initialNumToRender={7}
                windowSize={3}
                keyboardShouldPersistTaps="handled"
                renderItem={({ item }) => <Tile entry={item} onRemove={job.remove} />}
            />
            <Skipped entries={skipped} />
            <View className="-mx-2 -mb-3 -mt-1 flex-row flex-wrap">
                <Button
                    kind="link"
                    icon="plus"
                    label={t('selection.addFiles')}
                    onPress={() => action.run(() => picking.files('encrypt'))}
                />
                <Button
                    kind="link"
                    icon="plus"
                    label={t('selection.addPhotos')}
                    onPress={() => navigation.navigate('PhotoGrid')}
                />
            </View>
            <ErrorText error={action.error} />
        </Section>
    );
}
