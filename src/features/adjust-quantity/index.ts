export { QuantityCard } from './ui/QuantityCard'
