import { StatusBar, useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import type { CabinetRepository } from '@/entities/cabinet'
import { type Services, ServicesProvider } from '@/shared/services'
import { DARK_PALETTE, LIGHT_PALETTE, PaletteContext } from '@/shared/theme'
import { ToastHost } from '@/shared/ui'
import { RootNavigator } from './navigation/RootNavigator'
import { CabinetGate } from './start-up/CabinetGate'
import { CrashBoundary } from './start-up/CrashBoundary'

interface AppProps {
  repository: CabinetRepository
  services: Services
}

export const App = ({ repository, services }: AppProps) => {
  const isDark = useColorScheme() === 'dark'
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesProvider value={services}>
            <PaletteContext value={isDark ? DARK_PALETTE : LIGHT_PALETTE}>
              <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
              <CrashBoundary>
                <CabinetGate repository={repository}>
                  <RootNavigator />
                </CabinetGate>
              </CrashBoundary>
              <ToastHost />
            </PaletteContext>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
