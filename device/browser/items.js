const THUMBNAIL_TYPES = /^image\/(jpeg|png|gif|webp|bmp|avif)$/;

const addresses = new WeakMap();

/** An address for showing a user's picture. It refers to their file and holds none of its bytes. */
function thumbnailOf(file) {
    if (!THUMBNAIL_TYPES.test(file.type)) return undefined;
    if (!addresses.has(file)) addresses.set(file, URL.createObjectURL(file));
    return addresses.get(file);
}

/** A file that the user chose. It is read in place, and never ours to delete. */
export const itemOf = (file) => ({
    name: file.name,
    mime: file.type || null,
    size: file.size,
    key: [file.name, file.size, file.lastModified].join('/'),
    owned: false,
    needsCopy: false,
    thumbnail: thumbnailOf(file),
    file,
});
