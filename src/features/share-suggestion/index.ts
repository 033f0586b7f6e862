export { SuggestionForm } from './ui/SuggestionForm'
