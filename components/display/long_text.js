import { memo } from 'react';
import { View } from 'react-native';
import Label from './label';

// A phone cannot draw one text view that is hundreds of screens tall, so long text is cut into
// stretches, at a line's end where there is one.
const STRETCH = /[^]{1,4000}$|[^]{1,4000}\n|[^]{1,4000}/gu;

export default memo(function LongText({ text, ...props }) {
    return (
        <View testID="long-text" tabIndex={0}>
            {text.match(STRETCH)?.map((stretch, index) => (
                <Label key={index} selectable {...props}>
                    {stretch.replace(/\n$/, '')}
                </Label>
            ))}
        </View>
    );
});
