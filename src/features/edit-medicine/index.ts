export { saveMedicine } from './model/saveMedicine'
export { type EditorMode, startingEntry } from './model/startingEntry'
export { useEntryForm } from './model/useEntryForm'
export { MedicineFields } from './ui/MedicineFields'
