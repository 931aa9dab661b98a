import { View } from 'react-native';
import { visibleName } from '../../services/names.js';
import Label from './label';

// The extension and a little before it, but nothing that is drawn joined to its neighbour.
const END = /[^\p{sc=Arabic}\p{sc=Hebrew}\p{M}\p{So}\p{Sk}\p{Cf}]{0,7}(\.[^.]{1,16})?$/u;
const SHORTEST_START = 4;

/** A browser can shorten only the end of a text, so the name is drawn as two, and the first is shortened. */
export default function FileName({ name, className = '', ...props }) {
    const shown = visibleName(name);
    const cut = shown.search(END);
    const start = cut < SHORTEST_START ? '' : shown.slice(0, cut);
    return (
        <View className={`max-w-full shrink flex-row justify-end overflow-hidden ${className}`}>
            {start !== '' && (
                <Label {...props} numberOfLines={1} className="!min-w-[1.2em] !whitespace-pre">
                    {start}
                </Label>
            )}
            <Label {...props} className="mr-auto !max-w-none shrink-0 !whitespace-pre">
                {shown.slice(start.length)}
            </Label>
        </View>
    );
}
