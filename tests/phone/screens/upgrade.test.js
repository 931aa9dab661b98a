/** The first launch on what release 1.2.0 had kept in the cache. */
import phone from '../fakes';
import { contents, isIos } from '../helpers';
import * as user from './driver';
import { filesIn, listIs, shareParts, sharedFiles } from './sets';

const CACHE = isIos ? 'Library/Caches' : 'cache';

/** Puts a fixture's files into `places`, each `[<area>/<slot>, its file]`. The app is killed once before the unlock. */
async function upgradeFrom(folder, places) {
    const frozen = (name) => user.testFile(`fixtures/${folder}/${name}`);
    const vault = JSON.parse(frozen('vault.json'));
    vault.config.language = null;
    phone.storage.set('vault', JSON.stringify(vault));
    for (const [slot, name = slot] of places)
        phone.placeAppFile(`${CACHE}/${slot}/été #3 [1].dfx`, frozen(name));
    await user.launch();
    await user.sees('Locked');
    await user.restart();
}

test('unsent parts are in the outbox with their marks, and go on under their names', async () => {
    await upgradeFrom('set', [
        ['record/file-7', 'job_record.bin'],
        ['sealed/file-3', 'part_1.dfx'],
        ['sealed/file-4', 'part_2.dfx'],
        ['sealed/file-6', 'part_3.dfx'],
    ]);
    await listIs(/^休暇 #3.txt \| \+2 .* Shared 1 of 3$/);
    await user.restart();
    await user.tap('休暇 #3.txt');
    await shareParts(2, 3, 3);
    await user.tap('Done');
    const rest = [2, 3].map((number) => ({
        name: `45ea5ea6-0${number}of03.dfx`,
        bytes: user.testFile(`fixtures/set/part_${number}.dfx`),
    }));
    expect(contents(sharedFiles())).toEqual(contents(rest));
    expect([...filesIn('sealed'), ...filesIn('record')]).toHaveLength(0);
});

test('collected parts are in the list, and open as their set', async () => {
    await upgradeFrom('upgrade/collected_parts', [
        ['record/file-16'],
        ['incoming/file-8'],
        ['incoming/file-12'],
        ['incoming/file-15'],
    ]);
    await user.tab('Decrypt');
    await user.tap('3 files not opened yet');
    await user.sees('0 of 2 selected');
    await user.tap('Back');
    await listIs(/^a.jpg \| \+1 \| From .* Kept here until/);
    expect([filesIn('received').length, filesIn('incoming').length]).toEqual([3, 0]);
});
