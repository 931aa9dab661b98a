/**
 * `text` with `replacement` in place of `anchor`. Throws if a new template has lost the anchor, or
 * repeats it.
 */
function replaceOnce(text, anchor, replacement) {
    const parts = text.split(anchor);
    if (parts.length !== 2) throw new Error(`Expected this once in the native project:\n${anchor}`);
    return parts.join(replacement);
}

module.exports = { replaceOnce };
