export { AddReminderScreen } from './AddReminderScreen'
