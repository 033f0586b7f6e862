export { ReminderForm } from './ui/ReminderForm'
