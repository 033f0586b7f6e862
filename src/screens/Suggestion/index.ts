export { SuggestionScreen } from './SuggestionScreen'
