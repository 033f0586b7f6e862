import { NavigationContext } from '@react-navigation/native'
import debounce from 'lodash-es/debounce'
import { useCallback, useContext, useMemo, useSyncExternalStore } from 'react'
import { sortLocations } from '@/entities/location'
import { warningWindow } from '@/entities/medicine'
import { createRequiredContext } from '@/shared/lib'
import type { CabinetKeeper, CabinetState } from './openCabinet'

export const [KeeperProvider, useKeeper] = createRequiredContext<CabinetKeeper>('The cabinet')

const COVERED_DELAY_MS = 250

/** A covered screen hears of changes after a pause, so it never slows the screen that is in use. */
export const useCabinet = <Part>(select: (state: CabinetState) => Part): Part => {
  const { store } = useKeeper()
  const screen = useContext(NavigationContext)

  const subscribe = useCallback(
    (notify: () => void) => {
      const notifyLater = debounce(notify, COVERED_DELAY_MS)
      const stops = [
        store.subscribe(() => (screen?.isFocused() === false ? notifyLater() : notify())),
        screen?.addListener('focus', () => notifyLater.flush()),
        () => notifyLater.cancel(),
      ]
      return () => stops.forEach(stop => stop?.())
    },
    [store, screen],
  )

  return useSyncExternalStore(subscribe, () => select(store.getState()))
}

export const useWarningWindow = () => {
  const today = useCabinet(state => state.today)
  const warningDays = useCabinet(state => state.settings.warningDays)
  return useMemo(() => warningWindow(today, warningDays), [today, warningDays])
}

export const useSortedLocations = () => {
  const locations = useCabinet(state => state.locations)
  return useMemo(() => sortLocations(locations.values()), [locations])
}
