import { useMemo } from 'react'
import { useCabinet, useWarningWindow } from '@/entities/cabinet'
import { listToRebuy } from './rebuyList'

export const useRebuyList = () => {
  const medicines = useCabinet(state => state.medicines)
  const soon = useWarningWindow()
  return useMemo(() => {
    const items = listToRebuy([...medicines.values()], soon)
    return { items, packIds: new Set(items.flatMap(({ packs }) => packs.map(({ id }) => id))) }
  }, [medicines, soon])
}
