import { useCallback, useState } from 'react';
import { Image, View } from 'react-native';
import { useApp, useWords } from '../../components/hooks/app_context';
import LongText from '../../components/layout/long_text';
import useLoaded from '../../components/hooks/use_loaded';

export default function Preview({ entry }) {
    const { previews } = useApp();
    const { t } = useWords();
    const { result, output } = entry;
    const [undecodable, setUndecodable] = useState(false);
    const preview = useLoaded(
        useCallback(() => previews.load({ result, output }), [previews, result, output]),
    );

    if (!preview || undecodable) return null;
    return (
        <View className="overflow-hidden rounded-lg bg-page" tabIndex={preview.uri ? 0 : -1}>
            {preview.uri ? (
                <Image
                    accessible
                    role="img"
                    aria-label={t('decrypt.preview')}
                    source={{ uri: preview.uri }}
                    resizeMode="contain"
                    resizeMethod="resize"
                    onError={() => setUndecodable(true)}
                    style={{ width: '100%', height: 280 }}
                />
            ) : (
                <View className="p-3">
                    <LongText text={preview.text} />
                </View>
            )}
        </View>
    );
}
