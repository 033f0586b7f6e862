import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useMemo, useState } from 'react'
import { useReducedMotion } from 'react-native-reanimated'
import { useCabinet } from '@/entities/cabinet'
import { AddReminderScreen } from '@/screens/AddReminder'
import { DetailScreen } from '@/screens/Detail'
import { EditorScreen } from '@/screens/Editor'
import { ImportBackupScreen } from '@/screens/ImportBackup'
import { ImportSpreadsheetScreen } from '@/screens/ImportSpreadsheet'
import { LocationsScreen } from '@/screens/Locations'
import { NoticeScreen } from '@/screens/Notice'
import { PhotoScreen } from '@/screens/Photo'
import { SuggestionScreen } from '@/screens/Suggestion'
import type { StackRoutes } from '@/shared/config'
import { useServices } from '@/shared/services'
import { DARK_PALETTE, usePalette } from '@/shared/theme'
import { Tabs } from './Tabs'
import { useNotificationEvents } from './useNotificationEvents'

const Stack = createNativeStackNavigator<StackRoutes>()

export const RootNavigator = () => {
  const palette = usePalette()
  const animation = useReducedMotion() ? 'none' : 'default'
  const noticeAccepted = useCabinet(state => state.settings.disclaimerAcceptedAt !== null)
  const navigation = useNavigationContainerRef<StackRoutes>()
  const [ready, setReady] = useState(false)
  const { hideSplash } = useServices()
  useNotificationEvents(navigation, ready && noticeAccepted)

  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette === DARK_PALETTE,
      colors: { ...DefaultTheme.colors, background: palette.page },
    }),
    [palette],
  )

  const handleReady = () => {
    setReady(true)
    hideSplash()
  }

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={handleReady}
    >
      {/* Going back takes a swipe from the edge, which leaves the others to crop and delete with. */}
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false }}
      >
        {noticeAccepted ? (
          <>
            <Stack.Screen name='Tabs' component={Tabs} />
            <Stack.Screen name='Detail' component={DetailScreen} />
            <Stack.Screen name='Editor' component={EditorScreen} />
            <Stack.Screen name='Photo' component={PhotoScreen} />
            <Stack.Screen name='AddReminder' component={AddReminderScreen} />
            <Stack.Screen name='Locations' component={LocationsScreen} />
            <Stack.Screen name='ImportBackup' component={ImportBackupScreen} />
            <Stack.Screen name='ImportSpreadsheet' component={ImportSpreadsheetScreen} />
            <Stack.Screen name='Suggestion' component={SuggestionScreen} />
          </>
        ) : (
          <Stack.Screen name='Notice' component={NoticeScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  )
}
