/** Handles block the JavaScript thread, so a long pass over a file takes a piece each turn. */
export const PIECE_BYTES = 4 * 1024 * 1024;

export const nextTurn = () => new Promise((resolve) => setTimeout(resolve));
