import Note from '../display/note';
import { useWords } from '../hooks/app_context';

const MARK_WORDS = { files: 'result.saved', photos: 'result.inPhotos', share: 'result.shared' };

/** Where a file has gone, as `{ icon, tone, text }`, or null if it has not left. */
export function whereItWent({ marks = [], isUnconfirmed }, t) {
    const text = marks.map((way) => t(MARK_WORDS[way])).join(' · ');
    if (text) return { icon: 'check-circle', tone: 'success', text };
    if (!isUnconfirmed) return null;
    return { icon: 'help-circle-outline', tone: 'hint', text: t('result.saveUnconfirmed') };
}

/** Says where a file has gone, or `otherwise`. */
export default function WhereItWent({ otherwise, ...file }) {
    const { text, ...look } = whereItWent(file, useWords().t) ?? {
        icon: 'circle-outline',
        text: otherwise,
    };
    return text ? <Note {...look}>{text}</Note> : null;
}
