/** Returns a function that runs tasks one at a time, in order. A failure holds up nothing. */
export function createTurns() {
    let last = Promise.resolve();
    return (task) => {
        const result = last.then(task);
        last = result.catch(() => {});
        return result;
    };
}
