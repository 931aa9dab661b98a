/**
 * Days as the rows of a list: a heading, `{ day }`, and then `{ day, from }` for each line of
 * tiles. Every row knows its `length` and its `offset` below the first heading.
 */
export function rowsOf(days, { columns, tileSize, headingSize }) {
    const rows = [];
    let offset = 0;

    function add(day, length, from) {
        rows.push({ key: `${day.start}/${from}`, day, from, length, offset });
        offset += length;
    }

    for (const day of days) {
        add(day, headingSize);
        for (let from = 0; from < day.assets.length; from += columns) add(day, tileSize, from);
    }
    return rows;
}
