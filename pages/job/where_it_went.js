import { useWords } from '../../components/hooks/app_context';
import Note from '../../components/display/note';

const SENT_WORDS = { files: 'result.saved', photos: 'result.inPhotos', share: 'result.shared' };

/** Where an output has gone, as `{ icon, tone, text }`, or null if it has not left. */
export function whereItWent({ deliveries }, t) {
    const waysThatAre = (wanted) =>
        Object.keys(deliveries).filter((way) => deliveries[way] === wanted);
    const sent = waysThatAre('sent').map((way) => t(SENT_WORDS[way]));
    if (sent.length) return { icon: 'check-circle', tone: 'success', text: sent.join(' · ') };
    const [way] = waysThatAre('unconfirmed');
    if (!way) return null;
    const text = t(way === 'share' ? 'result.offered' : 'result.saveUnconfirmed');
    return { icon: 'help-circle-outline', tone: 'hint', text };
}

/** Says where an output has gone, or `otherwise`. */
export default function WhereItWent({ output, otherwise }) {
    const { text, ...look } = whereItWent(output, useWords().t) ?? {
        icon: 'circle-outline',
        text: otherwise,
    };
    return text ? <Note {...look}>{text}</Note> : null;
}
