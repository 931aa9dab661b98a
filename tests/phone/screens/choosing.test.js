import { screen } from '@testing-library/react-native';
import phone from '../fakes';
import { onIos } from '../helpers';
import * as user from './driver';

const LOCATION = 'Originals are sent unchanged, with any location data.';
const MOTION = 'Live Photos go with their motion and sound.';
const NO_BACKUP = 'Not backed up: only this device can open the result.';

test('a video from the library brings the line about location data', async () => {
    phone.addAsset({ name: 'clip.mp4', bytes: 'a', seconds: 3 });
    await user.startAsAna();
    await user.tap('Photos/Videos');
    await user.tick('clip.mp4');
    await user.tap('Continue with 1 item');
    await user.sees(LOCATION);
    expect(screen.queryByText(MOTION)).toBeNull();
});

onIos(() =>
    test('a Live Photo’s motion is announced, until its video is taken out', async () => {
        phone.addAsset({ name: 'IMG_1.HEIC', bytes: 'still', live: 'motion' });
        await user.startAsAna();
        await user.tap('Photos/Videos');
        await user.tick('IMG_1.HEIC');
        await user.tap('Continue with 1 item');
        await user.sees(MOTION);

        await user.tap('Selection');
        await user.tap('Remove IMG_1.(mov|MOV)');
        await user.tap('Done');
        await user.sees(LOCATION);
        expect(screen.queryByText(MOTION)).toBeNull();
    }),
);

test('an identity with no backup is pointed out only while nobody else could open the result', async () => {
    await user.startAsAna();
    await user.pick('Files', { name: 'a', bytes: 'a' });
    await user.tick('Ana');
    await user.sees(NO_BACKUP);
    await user.tick('Богдан');
    await user.sees('Chosen: 2');
    expect(screen.queryByText(NO_BACKUP)).toBeNull();

    await user.tap('Remove Богдан');
    await user.tap('Back up now');
    await user.sees(/^The backup holds the secret keys of Ana/);
});
