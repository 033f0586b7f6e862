export { findCloseMatches } from './model/findCloseMatches'
export { CloseMatches } from './ui/CloseMatches'
