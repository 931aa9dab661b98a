/**
 * A working copy of a list of rows with ids, for the job's reducer. The copy is made on first use,
 * so any number of events cost one copy, and a list that no event touches keeps its identity.
 */
export function tableOf(rows) {
    let copy = null;
    const byId = () => (copy ??= new Map(rows.map((row) => [row.id, row])));

    /** `changes` is an object, or a function from the row to one. */
    function change(id, changes) {
        const row = byId().get(id);
        if (!row) return;
        copy.set(id, { ...row, ...(typeof changes === 'function' ? changes(row) : changes) });
    }

    return {
        change,
        changeWhere: (matches, changes) =>
            byId().forEach((row) => matches(row) && change(row.id, changes)),
        get: (id) => byId().get(id),
        put: (row) => byId().set(row.id, row),
        remove: (id) => byId().delete(id),
        rows: () => (copy ? [...copy.values()] : rows),
    };
}
