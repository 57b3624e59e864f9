/** A device's scroll view keeps its focused field in sight by itself. */
export function revealFocusedField(): void {}
