import { Asset } from 'expo-media-library';
import photos from '../../device/photos';
import { makeItem, readAll } from './helpers';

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
