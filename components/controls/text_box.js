import Field from './field';
import useLongInsertion from './use_long_insertion';

// A phone cuts a paste to fit, at the end of a character. What it cut must still be over the limit.
const MARGIN = 100;

/** A field of many lines that survives any paste. Its owner must refuse text over `limit`. */
export default function TextBox({ limit, ...props }) {
    const ref = useLongInsertion(props.onChangeText);
    return <Field multiline ref={ref} maxLength={limit + MARGIN} {...props} />;
}
