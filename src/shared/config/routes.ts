import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { ChosenFile } from '@/shared/services'

export type TabRoutes = {
  Medicines: undefined
  Reminders: undefined
  Settings: undefined
}

export type StackRoutes = {
  Notice: undefined
  Tabs: NavigatorScreenParams<TabRoutes>
  Detail: { id: string }
  Editor: { mode: 'new' | 'edit' | 'anotherPack'; id?: string }
  Photo: { id: string }
  AddReminder: { id: string }
  Locations: undefined
  ImportBackup: ChosenFile
  ImportSpreadsheet: ChosenFile
  Suggestion: undefined
}

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>

/** A tab passes the routes that it does not know up to the stack. */
export interface TabScreenProps {
  navigation: Pick<ScreenProps<'Tabs'>['navigation'], 'navigate'>
}
