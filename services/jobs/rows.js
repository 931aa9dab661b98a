/** Small questions about the job's inputs and outputs, whose shapes are in job_state.js. */

export const idsOf = (rows) => rows.map(({ id }) => id);

export const withStatus = (rows, ...statuses) =>
    rows.filter(({ status }) => statuses.includes(status));

export const totalSize = (rows) => rows.reduce((sum, { size }) => sum + (size ?? 0), 0);

/** A Map from each `keyOf(row)` to its rows. Hermes has no `Map.groupBy`. */
export function groupedBy(rows, keyOf) {
    const groups = new Map();
    for (const row of rows) {
        const key = keyOf(row);
        if (!groups.has(key)) groups.set(key, []);
        groups.get(key).push(row);
    }
    return groups;
}
