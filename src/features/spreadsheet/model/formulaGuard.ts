/**
 * A spreadsheet would run these as formulas, so the export puts an apostrophe in front. Text that
 * already starts with apostrophes gets one more, which lets the import always take exactly one off.
 */
export const LOOKS_LIKE_FORMULA = /^'*[=+\-@\t\r]/

export const withoutFormulaGuard = (cell: string): string =>
  cell.startsWith("'") && LOOKS_LIKE_FORMULA.test(cell) ? cell.slice(1) : cell
