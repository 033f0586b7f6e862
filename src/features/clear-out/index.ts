export { useSelection } from './model/useSelection'
export { SelectionBar } from './ui/SelectionBar'
