import { useCallback, useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { useApp, useWords } from '../../components/hooks/app_context';
import useLoaded from '../../components/hooks/use_loaded';
import LongText from '../../components/display/long_text';
import Note from '../../components/display/note';
import Spinner from '../../components/display/spinner';
import Picture from '../../components/pictures/picture';
import { pictureKey, previewError } from '../../components/pictures/use_picture';
import { previewKindOf } from '../../services/files/previews.js';

const MIN_HEIGHT = 280;

function NoPreview({ error }) {
    return <Note icon="eye-off-outline">{useWords().error(error).message}</Note>;
}

function PicturePreview({ item }) {
    const { t } = useWords();
    const height = Math.max(MIN_HEIGHT, Math.round(useWindowDimensions().height * 0.45));
    const [width, setWidth] = useState(0);
    const [{ shape, error }, setOutcome] = useState({});

    if (error) return <NoPreview error={error} />;
    return (
        <View
            testID="picture-frame"
            {...(shape && { accessible: true, role: 'img', 'aria-label': t('decrypt.preview') })}
            className="items-center justify-center overflow-hidden rounded-lg bg-page"
            style={{ height }}
            onLayout={({ nativeEvent }) => setWidth((last) => nativeEvent.layout.width || last)}
        >
            {shape ? (
                <View
                    className="bg-behindPicture"
                    style={fitContainer(shape.width / shape.height, { width, height })}
                />
            ) : (
                <Spinner />
            )}
            {width > 0 && (
                <Picture large item={item} width={width} height={height} onOutcome={setOutcome} />
            )}
        </View>
    );
}

function TextPreview({ item, whole }) {
    const { previews } = useApp();
    const loaded = useLoaded(
        useCallback(
            () =>
                previews.text(item, { whole }).then(
                    (text) => ({ text }),
                    (error) => ({ error: previewError(error) }),
                ),
            [previews, item, whole],
        ),
    );

    if (!loaded) return null;
    if (loaded.error) return <NoPreview error={loaded.error} />;
    return (
        <View className="rounded-lg bg-page p-3">
            <LongText text={loaded.text} />
        </View>
    );
}

/** One picture, or the start of a text (the `whole` of a message), or why neither can be shown. */
export default function Preview({ item, whole }) {
    if (previewKindOf(item) === 'image')
        return <PicturePreview key={pictureKey(item)} item={item} />;
    return <TextPreview item={item} whole={whole} />;
}
