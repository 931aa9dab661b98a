import qrcode from 'qrcode/lib/core/qrcode.js';

// Left to itself, the library searches for the best modes and mask, which blocks the screen. A card
// is mostly random bytes, so every choice comes out about the same.
const SETTINGS = { errorCorrectionLevel: 'L', maskPattern: 2 };

/** A card's QR code: its `size` in modules, and an SVG `path` to stroke one module wide. */
export function cardCode(card) {
    const { size, data } = qrcode.create([{ data: card, mode: 'byte' }], SETTINGS).modules;
    const rows = Array.from({ length: size }, (_, y) => {
        const row = data.subarray(y * size, (y + 1) * size).join('');
        const runs = row.replace(/(0*)(1*)/g, (__, light, dark) =>
            dark ? `m${light.length} 0h${dark.length}` : '',
        );
        return `M0 ${y + 0.5}${runs}`;
    });
    return { size, path: rows.join('') };
}
