import { fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { jpeg, png } from '../../services/picture_samples';
import phone from '../fakes';
import * as user from './driver';
import { finishShare } from './results';

const HIDDEN = { includeHiddenElements: true };

const pictures = () => screen.queryAllByTestId('picture', HIDDEN);
const loading = () => pictures().map(({ props }) => props.source.uri.split('/').pop());

const finishLoading = (picture) =>
    user.happens(() => {
        fireEvent(picture, 'load', { nativeEvent: { source: { width: 400, height: 300 } } });
        fireEvent(picture, 'loadEnd');
    });

async function open(contents) {
    await user.startAsAna();
    await user.pick('Files', ...Object.entries(contents).map(([name, bytes]) => ({ name, bytes })));
    await user.encryptFor('Ana');
    await user.tap('Share');
    await finishShare();
    await user.decrypt(...phone.shared[0].files);
}

test('only pictures within the limits reach the system, and one that never loads holds up no other', async () => {
    const large = png(7000, 7000);
    await open({ 'huge.png': png(16_000, 16_000), 'a.png': large, 'b.png': large, 'c.jpg': 'no' });
    await user.until(() => expect(loading()).toEqual(['a.png', 'b.png']));

    await user.tap('Show huge.png');
    await user.sees('This picture is too large to preview.');
    expect(loading()).not.toContain('huge.png');
});

test('a picture that the system cannot decode says so', async () => {
    await open({ 'a.jpg': jpeg(40, 30) });
    const frame = await user.until(() => screen.getByTestId('picture-frame'));
    fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 300 } } });
    await user.until(() => expect(loading()).toEqual(['a.jpg']));
    await user.happens(() => pictures()[0].props.onError({ nativeEvent: { error: 'Raw' } }));
    await user.sees('This file cannot be previewed here.');
});

test('the viewer draws the decrypted file where it is, under the cover and in no Modal', async () => {
    await open({ 'a.jpg': jpeg(40, 30) });
    await user.tap('Show a.jpg');
    await user.until(() => expect(loading()).toEqual(['a.jpg']));
    expect(pictures()[0].props.source.uri).toMatch(/^file:.*\/plain\//);
    await finishLoading(pictures()[0]);
    await user.find('img', 'a.jpg');

    await user.happens(() => phone.setAppState('background'));
    expect(screen.getByTestId('cover', HIDDEN)).toBeOnTheScreen();
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
    await user.happens(() => phone.setAppState('active'));
    await user.tap('Close');
    expect(pictures()).toEqual([]);
});

test('of the neighbours that the viewer has drawn, only the one in view is read out', async () => {
    const names = ['a.jpg', 'b.jpg', 'c.jpg', 'd.jpg', 'e.jpg'];
    await open(Object.fromEntries(names.map((name) => [name, jpeg(40, 30)])));
    await user.tap('Show c.jpg');
    const slides = () => within(screen.getByTestId('slides')).queryAllByTestId('picture', HIDDEN);
    await user.until(() => expect(slides()).toHaveLength(3));
    for (const picture of slides()) await finishLoading(picture);
    expect(screen.getAllByRole('img').map(({ props }) => props['aria-label'])).toEqual(['c.jpg']);
});
