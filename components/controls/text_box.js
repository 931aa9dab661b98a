import Field from './field';
import useLongInsertion from './use_long_insertion';

// A phone cuts a paste to `maxLength`. With this margin, a cut paste is still over the limit, and is refused.
const MARGIN = 100;

/** A field of many lines that survives any paste. Its owner must refuse text over `limit`. */
export default function TextBox({ limit, ...props }) {
    const ref = useLongInsertion(props.onChangeText);
    return <Field multiline ref={ref} maxLength={limit + MARGIN} {...props} />;
}
