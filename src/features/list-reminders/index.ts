export { useUpcomingReminders } from './model/useUpcomingReminders'
export { NotificationsBanner } from './ui/NotificationsBanner'
export { ReminderCard } from './ui/ReminderCard'
