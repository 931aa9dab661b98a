import { Platform } from 'react-native';

/** Content keeps a readable width on a tablet. */
export const COLUMN = { width: '100%', maxWidth: 720, alignSelf: 'center' };

export const PADDED_COLUMN = { ...COLUMN, padding: 16, gap: 16 };

export const MONOSPACE = { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) };

export const GLOW = { boxShadow: '0 4px 18px rgba(0, 176, 255, 0.45)' };
