import { fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { viewer } from '../../../locales/en.json';
import { jpeg, png } from '../../services/picture_samples';
import phone from '../fakes';
import { someone } from './correspondents';
import * as user from './driver';
import { containerFrom } from './sets';

const HIDDEN = { includeHiddenElements: true };

const pictures = () => screen.queryAllByTestId('picture', HIDDEN);
const loading = () => pictures().map(({ props }) => props.source.uri.split('/').pop());

const finishLoading = (picture) =>
    user.happens(() => {
        fireEvent(picture, 'load', { nativeEvent: { source: { width: 400, height: 300 } } });
        fireEvent(picture, 'loadEnd');
    });

async function open(contents) {
    const files = Object.entries(contents).map(([name, bytes]) => ({
        name,
        bytes,
        mime: 'image/jpeg',
    }));
    await user.startAsAna();
    await user.decrypt(await containerFrom(someone(), files));
}

test('only pictures within the limits reach the system, and one that never loads holds up no other', async () => {
    const large = png(7000, 7000);
    await open({ 'huge.png': png(16_000, 16_000), 'a.png': large, 'b.png': large, 'c.jpg': 'no' });
    await user.until(() => expect(loading()).toEqual(['a.png', 'b.png']));

    await user.tap('Show huge.png');
    await user.sees('This picture is too large to preview.');
    expect(loading()).not.toContain('huge.png');
});

test('the viewer goes by content, and passes over what cannot be drawn', async () => {
    await open({
        'a.jpg': jpeg(40, 30),
        'b.jpg': 'no',
        'c.tif': 'II*\0\x08\0\0\0',
        'd.jfif': jpeg(40, 30),
    });
    await user.sees('Decrypted');
    expect(screen.getAllByLabelText(/^Show /)).toHaveLength(2);
    await user.tap('Show a.jpg');
    await user.tap(viewer.next);
    await user.sees('2 of 2');
    expect(within(screen.getByTestId('viewer')).getByText('d.jfif')).toBeOnTheScreen();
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

const inViewer = (name) =>
    within(screen.getByTestId('slides'))
        .queryAllByTestId('picture', HIDDEN)
        .filter(({ props }) => props.source.uri.endsWith(name));

/** Waits until the viewer decodes the picture `name` in these ways. */
const decodes = (name, ...methods) =>
    user.until(() =>
        expect(inViewer(name).map(({ props }) => props.resizeMethod)).toEqual(methods),
    );

async function zoomInto(name) {
    await decodes(name, 'resize');
    await finishLoading(inViewer(name)[0]);
    await user.tap('Zoom in');
}

test('a zoom decodes a picture of up to 20 MP whole, with no fade, until the next is shown', async () => {
    await open({ 'a.jpg': jpeg(5000, 4000), 'b.jpg': jpeg(5001, 4000) });
    await user.tap('Show a.jpg');
    await zoomInto('a.jpg');
    await decodes('a.jpg', 'resize', 'none');
    expect(pictures().filter(({ props }) => props.fadeDuration !== 0)).toEqual([]);
    await finishLoading(inViewer('a.jpg')[1]);
    await decodes('a.jpg', 'none');

    await user.tap(viewer.next);
    await decodes('a.jpg', 'resize', 'none');
    await finishLoading(inViewer('a.jpg')[0]);
    await decodes('a.jpg', 'resize');

    await zoomInto('b.jpg');
    await decodes('b.jpg', 'resize', 'resize');
    await user.tap(viewer.previous);
    await decodes('b.jpg', 'resize');
});

test('a close-up that the system loads but cannot draw gives way to the first picture', async () => {
    await open({ 'a.jpg': jpeg(40, 30) });
    await user.tap('Show a.jpg');
    await zoomInto('a.jpg');
    await decodes('a.jpg', 'resize', 'none');
    await finishLoading(inViewer('a.jpg')[1]);
    await user.happens(() => inViewer('a.jpg')[0].props.onError({ nativeEvent: {} }));
    await decodes('a.jpg', 'resize');
});

test.each([
    [4000, 'none'],
    [8000, 'resize'],
    [null, 'resize'],
])('a library photo with sides of %p is zoomed by "%s"', async (side, method) => {
    const { id } = phone.addAsset({ name: 'a.jpg', width: side, height: side });
    phone.setPermission('photos', 'full');
    await user.startAsAna();
    await user.tap('Photos/Videos');
    const tile = await user.find('checkbox', 'a.jpg');
    await user.happens(() => fireEvent(tile, 'longPress'));
    await zoomInto(id);
    await decodes(id, 'resize', method);
});
