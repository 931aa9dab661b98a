import { memo } from 'react';
import { View } from 'react-native';
import FileName from '../../components/display/file_name';
import Icon from '../../components/display/icon';
import { Hint } from '../../components/display/label';
import { useWords } from '../../components/hooks/app_context';
import Section from '../../components/layout/section';
import Thumbnail from '../../components/pictures/thumbnail';
import TickRing from '../../components/pictures/tick_ring';
import WhereItWent from '../../components/results/where_it_went';
import { previewKindOf } from '../../services/files/previews.js';
import { ShowButton, TickButton, useDeparture } from './item_buttons';
import Preview from './preview';

const THUMBNAIL = 64;

function Facts({ item }) {
    const { size } = useWords();
    return (
        <View className="min-w-0 flex-1 gap-0.5">
            <FileName kind="strong" name={item.name} />
            <Hint>{size(item.size)}</Hint>
            <WhereItWent {...useDeparture(item)} />
        </View>
    );
}

function Tick({ item }) {
    return (
        <TickButton
            item={item}
            className="min-h-[44px] flex-1 flex-row items-center gap-3 self-stretch"
        >
            <Facts item={item} />
            <TickRing filled={item.ticked} />
        </TickButton>
    );
}

/** One of several decrypted files that are neither photos nor videos. */
export const OpenedRow = memo(function OpenedRow({ item, onShow }) {
    const { file } = item;
    const picture = (
        <View className="h-16 w-16 items-center justify-center overflow-hidden rounded-lg bg-line">
            {file ? (
                <Thumbnail item={file} size={THUMBNAIL} />
            ) : (
                <Icon name="file-lock-outline" size={32} tone="hint" />
            )}
        </View>
    );

    return (
        <View
            testID="opened"
            className="grow flex-row items-center gap-3 rounded-xl bg-card py-2 pl-2 pr-3"
        >
            {file && previewKindOf(file) ? (
                <ShowButton item={item} onShow={onShow}>
                    {picture}
                </ShowButton>
            ) : (
                picture
            )}
            {file ? <Tick item={item} /> : <Facts item={item} />}
        </View>
    );
});

/** A file that is `alone`, or a message, with its content in view. */
export function OpenedCard({ item, alone, onShow }) {
    const { file, isMessage, isPicture } = item;
    const preview = file && previewKindOf(file) && <Preview item={file} whole={isMessage} />;

    return (
        <Section>
            <View testID="opened" className="flex-row">
                {file && !alone ? <Tick item={item} /> : <Facts item={item} />}
            </View>
            {file && isPicture ? (
                <ShowButton item={item} onShow={onShow}>
                    {preview}
                </ShowButton>
            ) : (
                preview
            )}
        </Section>
    );
}
