export { GuideRow } from './ui/GuideRow'
