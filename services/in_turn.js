import { CodedError } from '../core/index.js';

/** Returns a function that runs tasks one at a time, in order. A failure holds up nothing. */
export function createTurns() {
    let last = Promise.resolve();
    return (task) => {
        const result = last.then(task);
        last = result.catch(() => {});
        return result;
    };
}

/** Throws unless an action fits the state that it finds. The screens offer only those that do. */
export function requireTurn(fits) {
    if (!fits) throw new CodedError('out_of_turn');
}
