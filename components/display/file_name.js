import { visibleName } from '../../services/names.js';
import Label from './label';

/** A file's name on one line, shortened in its middle, so that its real extension always shows. */
export default function FileName({ name, ...props }) {
    return (
        <Label numberOfLines={1} ellipsizeMode="middle" {...props}>
            {visibleName(name)}
        </Label>
    );
}
