export { saveMedicine } from './model/saveMedicine'
export { type EditorMode, startingEntry } from './model/startingEntry'
export { useMedicineForm } from './model/useMedicineForm'
export { MedicineFields } from './ui/MedicineFields'
