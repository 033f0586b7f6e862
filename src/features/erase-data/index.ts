export { EraseDataRow } from './ui/EraseDataRow'
