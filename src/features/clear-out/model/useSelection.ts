import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useMemo, useState } from 'react'
import { BackHandler, Platform } from 'react-native'
import type { Medicine } from '@/entities/medicine'

export type Selection = ReturnType<typeof useSelection>

/** Select mode. Only what the filters show counts as selected, so no action reaches a hidden row. */
export const useSelection = (shown: Medicine[]) => {
  const [ticked, setTicked] = useState<ReadonlySet<string>>()
  const active = ticked !== undefined
  const ids = useMemo(
    () => (ticked ? shown.map(({ id }) => id).filter(id => ticked.has(id)) : []),
    [shown, ticked],
  )
  const allSelected = ids.length > 0 && ids.length === shown.length

  const toggle = useCallback(
    (id: string) =>
      setTicked(current => {
        const next = new Set(current)
        return next.delete(id) ? next : next.add(id)
      }),
    [],
  )

  useFocusEffect(
    useCallback(() => {
      if (active && Platform.OS === 'android') {
        const listener = BackHandler.addEventListener('hardwareBackPress', () => {
          setTicked(undefined)
          return true
        })
        return () => listener.remove()
      }
    }, [active]),
  )

  return {
    active,
    ids,
    allSelected,
    toggle,
    isSelected: (id: string) => ticked?.has(id),
    toggleAll: () => setTicked(new Set(allSelected ? [] : shown.map(({ id }) => id))),
    start: () => setTicked(new Set()),
    stop: () => setTicked(undefined),
  }
}
