import { type Medicine, reviseMedicine } from '@/entities/medicine'
import type { Settings } from '@/entities/settings'
import type { Change } from './cabinet'

export const changeSettings =
  (revision: Partial<Settings>): Change =>
  ({ settings }) => ({ settings: { ...settings, ...revision } })

export const reviseMedicines =
  (ids: string[], revise: (medicine: Medicine) => Partial<Medicine>): Change =>
  ({ medicines }, now) => ({
    medicines: {
      put: ids
        .flatMap(id => medicines.get(id) ?? [])
        .map(medicine => reviseMedicine(medicine, revise(medicine), now)),
    },
  })

export const deleteMedicines =
  (ids: string[]): Change =>
  () => ({ medicines: { drop: ids } })
