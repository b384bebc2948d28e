/** Keeps an INSERT into the widest table under SQLite's limit of 32,766 parameters. */
const MAX_ROWS_PER_INSERT = 500;

/** Returns no batch for no `rows`: an INSERT without values is a syntax error. */
export function splitIntoBatches<Row>(rows: readonly Row[]): Row[][] {
  return Array.from({length: Math.ceil(rows.length / MAX_ROWS_PER_INSERT)}, (_, index) =>
    rows.slice(index * MAX_ROWS_PER_INSERT, (index + 1) * MAX_ROWS_PER_INSERT),
  );
}
