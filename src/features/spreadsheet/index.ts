export { SpreadsheetImport } from './ui/SpreadsheetImport'
export { ExportSpreadsheetRow, ImportSpreadsheetRow } from './ui/SpreadsheetRows'
