/** Runs every step, even after one has thrown, and then throws the first error. */
export function runAll(steps) {
    const errors = [];
    for (const step of steps) {
        try {
            step();
        } catch (error) {
            errors.push(error);
        }
    }
    if (errors.length > 0) throw errors[0];
}
