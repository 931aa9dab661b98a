import Note from '../../components/layout/note';
import { useWords } from '../../components/hooks/app_context';
import { hasGone } from '../../services/jobs/job_facts.js';

const WORDS = { files: 'result.saved', photos: 'result.inPhotos', share: 'result.shared' };

/** Where an output has gone, or `otherwise`. */
export default function Marks({ output, otherwise }) {
    const { t } = useWords();
    const { marks } = output;
    if (hasGone(output)) {
        const ways = marks.filter((mark) => WORDS[mark]).map((mark) => t(WORDS[mark]));
        return (
            <Note icon="check-circle" tone="success">
                {ways.join(' · ')}
            </Note>
        );
    }
    if (marks.length) return <Note icon="help-circle-outline">{t('result.offered')}</Note>;
    return otherwise ? <Note icon="circle-outline">{otherwise}</Note> : null;
}
