export { ImportSpreadsheetScreen } from './ImportSpreadsheetScreen'
