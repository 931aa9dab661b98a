import { useState } from 'react';
import { Image } from 'react-native';
import usePicture from './use_picture';

/**
 * An item's picture in a box of `width` by `height`: cropped to fill it or, if `large`, whole.
 * It is decoded `detail` times as large as it is shown, which phones take from the layout.
 */
export default function Picture({ width, height, detail = 1, ...props }) {
    const [loading, setLoading] = useState(null);

    usePicture(
        props,
        ({ uri }, signal) =>
            new Promise((resolve, reject) => {
                signal.addEventListener('abort', reject);
                setLoading({ uri, resolve, reject });
            }),
    );

    if (!loading) return null;
    return (
        <Image
            testID="picture"
            source={{ uri: loading.uri }}
            resizeMode={props.large ? 'contain' : 'cover'}
            resizeMethod="resize"
            onLoad={({ nativeEvent }) => loading.resolve(nativeEvent.source)}
            onError={loading.reject}
            style={{
                position: 'absolute',
                width: width * detail,
                height: height * detail,
                transform: [{ scale: 1 / detail }],
            }}
        />
    );
}
