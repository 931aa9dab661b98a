import { Image } from 'react-native';

/** A picture cropped to a square that fills its parent, decoded no larger than it is shown. */
export default function SmallImage({ uri, size }) {
    return (
        <Image
            source={{ uri }}
            resizeMethod="resize"
            style={{ position: 'absolute', width: size, height: size }}
        />
    );
}
