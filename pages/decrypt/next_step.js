import { absentCountIn, atHandIn } from '../../services/receiving/opened.js';

/**
 * Which `step` has Decrypted's one blue button, and how many items are `absent`. A save that was
 * not confirmed, like most of a browser's, counts as neither absent nor undone: Done keeps its entry.
 */
export default function nextStepOf(state, sets) {
    const unconfirmed = state.items.filter(
        ({ key, index, isUnconfirmed }) => isUnconfirmed && !state.marks[key][index],
    ).length;
    const absent = absentCountIn(state, sets) - unconfirmed;
    const staying = sets.reduce((sum, set) => sum + set.staying, 0) - unconfirmed;
    const isAllWhole = !state.failures.length && sets.every(({ isWhole }) => isWhole);
    if (isAllWhole && !staying) return { step: 'done', absent };
    if (atHandIn(state).length) return { step: 'save', absent };
    return { step: absent > 0 ? 'again' : 'add', absent };
}
