export { CloseMatches } from './ui/CloseMatches'
