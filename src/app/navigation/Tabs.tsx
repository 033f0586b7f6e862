import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { MedicinesScreen } from '@/screens/Medicines'
import { RemindersScreen } from '@/screens/Reminders'
import { SettingsScreen } from '@/screens/Settings'
import type { TabRoutes } from '@/shared/config'
import { TabBar } from './TabBar'

const Tab = createBottomTabNavigator<TabRoutes>()

export const Tabs = () => (
  <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
    <Tab.Screen name='Medicines' component={MedicinesScreen} />
    <Tab.Screen name='Reminders' component={RemindersScreen} />
    <Tab.Screen name='Settings' component={SettingsScreen} />
  </Tab.Navigator>
)
