import { AppState } from 'react-native'
import type { CabinetKeeper } from '@/entities/cabinet'
import { toCalendarDay } from '@/shared/lib'
import type { Clock } from '@/shared/services'

/** A timer set for midnight would be wrong as soon as the clock or the zone changed. */
const DAY_CHECK_MS = 15_000

/** Refreshes at launch, on each return to the app, and when the day turns while it is open. */
export const keepUpWithTime = ({ store, refresh }: CabinetKeeper, clock: Clock) => {
  void refresh()
  const returns = AppState.addEventListener('change', state => {
    if (state === 'active') {
      void refresh()
    }
  })
  const timer = setInterval(() => {
    if (store.getState().today !== toCalendarDay(clock.now())) {
      void refresh()
    }
  }, DAY_CHECK_MS)

  return () => {
    returns.remove()
    clearInterval(timer)
  }
}
