import { Platform } from 'react-native';

/** Content keeps a readable width on a tablet. */
export const COLUMN = { width: '100%', maxWidth: 720, alignSelf: 'center' };

export const PADDED_COLUMN = { ...COLUMN, padding: 16, gap: 16 };

/** For a `wide` page, whose content stands in columns. */
export const WIDE_COLUMN = { ...COLUMN, maxWidth: 1120 };

export const PADDED_WIDE_COLUMN = { ...PADDED_COLUMN, ...WIDE_COLUMN };

export const MONOSPACE = { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) };

export const GLOW = { boxShadow: '0 4px 18px rgba(0, 176, 255, 0.45)' };
