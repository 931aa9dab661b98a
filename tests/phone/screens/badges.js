import { screen } from '@testing-library/react-native';

/** Whether the Verified badge is drawn on the line that holds `text`. */
export function hasBadge(text) {
    let line = screen.getByText(text);
    while (line.type !== 'View') line = line.parent;
    return line.findAllByProps({ name: 'check-decagram' }).length > 0;
}
