import { useMemo } from 'react'
import { useStore } from 'zustand'
import { sortLocations } from '@/entities/location'
import { warningWindow } from '@/entities/medicine'
import { createRequiredContext } from '@/shared/lib'
import type { CabinetKeeper, CabinetState } from './openCabinet'

export const [KeeperProvider, useKeeper] = createRequiredContext<CabinetKeeper>('The cabinet')

export const useCabinet = <Part>(select: (state: CabinetState) => Part): Part =>
  useStore(useKeeper().store, select)

export const useWarningWindow = () => {
  const today = useCabinet(state => state.today)
  const warningDays = useCabinet(state => state.settings.warningDays)
  return useMemo(() => warningWindow(today, warningDays), [today, warningDays])
}

export const useSortedLocations = () => {
  const locations = useCabinet(state => state.locations)
  return useMemo(() => sortLocations(locations.values()), [locations])
}
