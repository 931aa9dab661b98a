import { Asset } from 'expo-media-library';
import files from '../../device/files';
import photos from '../../device/photos';
import phone from './fakes';
import { isIos, makeItem, readAll } from './helpers';

afterEach(() => jest.restoreAllMocks());

test.each([
    ['IMG_1.CR2', 'image/x-canon-cr2', 'IMG_1.cr2'],
    ['DSC_1.NEF', 'image/x-nikon-nef', 'DSC_1.nef'],
])('%s reaches the library with a lower-case extension', async (name, mime, savedAs) => {
    const create = jest.spyOn(Asset, 'create').mockResolvedValue({});
    await photos.save(await makeItem(name, 'bytes', mime));
    expect(create.mock.calls.map(([uri]) => uri.split('/').pop())).toEqual([savedAs]);
});

test('a format that the library refuses has its own error, and the file is kept', async () => {
    const item = await makeItem('scan.xyz1', 'bytes', 'image/x-unheard-of');
    await expect(photos.save(item)).rejects.toMatchObject({ code: 'photos_refused' });
    expect(await readAll(item)).toBe('bytes');
});

test.each(['CR2', 'CR3', 'NEF', 'ARW', 'RAF', 'ORF', 'RW2'])(
    'a %s from the grid is typed as a photo',
    async (extension) => {
        phone.setPermission('photos', 'full');
        phone.addAsset({ name: `IMG_1.${extension}`, bytes: 'raw' });
        const [asset] = await photos.page({ type: 'all', offset: 0, limit: 1 });
        const [{ mime }] = await photos.toItems(asset);
        expect(mime).toMatch(new RegExp(`^image/x-\\w+-${extension.toLowerCase()}$`));
    },
);

test.each([
    [27, []],
    [30, ['heic']],
    [31, ['heic', 'avif']],
])('Android API %i decodes %j, and iOS both', async (api, formats) => {
    phone.setAndroidApi(api);
    for (const format of ['heic', 'avif']) {
        expect(await files.canDecode(format)).toBe(isIos || formats.includes(format));
    }
});
