import { screen } from '@testing-library/react-native';
import phone from '../fakes';
import { isIos } from '../helpers';
import * as user from './driver';

const UNCHANGED = /sent unchanged/;
const REMOVED = /^Android may remove the location/;

test.each(['full', 'denied'])('the note on location is true with %s access', async (answer) => {
    await user.startAsAna({ autoLockSeconds: 0 });
    phone.answer('permission', answer);
    await user.pick('Files', { name: 'a.jpg', bytes: 'at 52N', gps: '52N' });
    const isKept = isIos || answer === 'full';
    await user.sees(isKept ? UNCHANGED : REMOVED);
    expect(screen.queryByText(isKept ? REMOVED : UNCHANGED)).toBeNull();
});
