/** A file that the user chose. It is read in place, and never ours to delete. */
export const itemOf = (file) => ({
    name: file.name,
    mime: file.type || null,
    size: file.size,
    key: [file.name, file.size, file.lastModified].join('/'),
    owned: false,
    needsCopy: false,
    file,
});
