export { DeleteMedicineButton } from './ui/DeleteMedicineButton'
