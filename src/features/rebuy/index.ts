export { useRebuyList } from './model/useRebuyList'
export { ShareRebuyButton } from './ui/ShareRebuyButton'
