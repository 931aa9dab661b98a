import { useState } from 'react';
import Row from '../controls/row';
import Dialog from '../layout/dialog';
import Choices from './choices';

/** A row that opens a dialog to pick one of `options`, each `{ value, label }`. It shows the chosen label, or `summary`. */
export default function ChoiceRow({ label, options, value, summary, compact, onChange }) {
    const [open, setOpen] = useState(false);

    function choose(chosen) {
        setOpen(false);
        onChange(chosen);
    }

    return (
        <>
            <Row
                compact={compact}
                label={label}
                value={summary || options.find((option) => option.value === value)?.label}
                onPress={() => setOpen(true)}
            />
            {open && (
                <Dialog title={label} onClose={() => setOpen(false)}>
                    <Choices label={label} options={options} value={value} onChange={choose} />
                </Dialog>
            )}
        </>
    );
}
