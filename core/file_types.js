import types from 'mime';

export const BINARY_TYPE = 'application/octet-stream';

/** Cameras' RAW formats, by extension. Of those, the `mime` package knows only DNG. */
export const RAW_TYPES = new Map([
    ['arw', 'image/x-sony-arw'],
    ['cr2', 'image/x-canon-cr2'],
    ['cr3', 'image/x-canon-cr3'],
    ['nef', 'image/x-nikon-nef'],
    ['orf', 'image/x-olympus-orf'],
    ['raf', 'image/x-fuji-raf'],
    ['rw2', 'image/x-panasonic-rw2'],
]);

const EXTENSION = /\.([A-Za-z0-9]{1,10})$/;
const MEDIA_TYPE = /^[a-z0-9][\w.+-]*\/[a-z0-9][\w.+-]*$/i;

export const extensionOf = (name) => EXTENSION.exec(name)?.[1].toLowerCase() ?? null;

export const stemOf = (name) => name.replace(EXTENSION, '');

export const isMediaType = (text) => text?.length <= 255 && MEDIA_TYPE.test(text);

/** The type that other apps will act on: the extension's, and only failing that the claimed one. */
export const typeOf = (name, claimed) =>
    types.getType(extensionOf(name)) ??
    RAW_TYPES.get(extensionOf(name)) ??
    (isMediaType(claimed) ? claimed.toLowerCase() : BINARY_TYPE);

/** 'photo', 'video' or 'file'. */
export function kindOf(type) {
    if (type?.startsWith('image/')) return 'photo';
    return type?.startsWith('video/') ? 'video' : 'file';
}

export const isPhotoOrVideo = (type) => kindOf(type) !== 'file';
