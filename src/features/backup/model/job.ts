import { useState } from 'react'
import { type CabinetKeeper, useKeeper } from '@/entities/cabinet'
import { useAction } from '@/shared/lib'
import { type Services, useServices } from '@/shared/services'

export interface BackupJob {
  keeper: CabinetKeeper
  services: Pick<Services, 'archive' | 'clock' | 'files' | 'imageEditor' | 'shareSheet'>
  /** From 0 to 1. */
  onProgress: (fraction: number) => void
}

export const useBackupJob = (failure: string) => {
  const keeper = useKeeper()
  const services = useServices()
  const [fraction, onProgress] = useState<number>()
  const { run, busy, error } = useAction(failure)

  const start = (work: (job: BackupJob) => Promise<void>) =>
    run(() => work({ keeper, services, onProgress }).finally(() => onProgress(undefined)))

  return { start, busy, error, fraction }
}
