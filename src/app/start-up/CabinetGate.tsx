import { type ReactNode, useEffect, useState } from 'react'
import {
  type CabinetKeeper,
  type CabinetRepository,
  KeeperProvider,
  NewerDatabaseError,
  openCabinet,
} from '@/entities/cabinet'
import { restoreBrowsing } from '@/features/browse-medicines'
import { TroubleScreen } from '@/screens/Trouble'
import { bestEffort } from '@/shared/lib'
import { useServices } from '@/shared/services'
import { keepUpWithTime } from './keepUpWithTime'

interface CabinetGateProps {
  repository: CabinetRepository
  children: ReactNode
}

/** Shows its children once the cabinet is open. Until then the splash screen covers the app. */
export const CabinetGate = ({ repository, children }: CabinetGateProps) => {
  const services = useServices()
  const [keeper, setKeeper] = useState<CabinetKeeper>()
  const [trouble, setTrouble] = useState<'database' | 'newerDatabase'>()
  const needsOpening = !keeper && !trouble

  useEffect(() => {
    if (needsOpening) {
      Promise.all([
        openCabinet(repository, services),
        bestEffort(restoreBrowsing(services.flags)),
      ]).then(
        ([opened]) => setKeeper(opened),
        (error: unknown) => {
          console.warn(error)
          setTrouble(error instanceof NewerDatabaseError ? 'newerDatabase' : 'database')
        },
      )
    }
  }, [needsOpening, repository, services])

  useEffect(() => keeper && keepUpWithTime(keeper, services.clock), [keeper, services])

  if (trouble) {
    return <TroubleScreen trouble={trouble} onRetry={() => setTrouble(undefined)} />
  }
  return keeper && <KeeperProvider value={keeper}>{children}</KeeperProvider>
}
