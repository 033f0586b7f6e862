import memoize from 'lodash-es/memoize'
import { useEffect, useMemo, useState } from 'react'
import { useCabinet, useWarningWindow } from '@/entities/cabinet'
import type { Medicine } from '@/entities/medicine'
import { useBrowseStore } from './browseStore'
import { filterByChips } from './chips'
import { searchableText, filterByQuery } from './search'
import { createSorter } from './sort'

const FOLDED_PER_TICK = 250

/** Folds the records a few at a time, so that neither launch nor the first keystroke waits for it. */
const useSearchWarmUp = (medicines: Medicine[]) =>
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined
    const foldFrom = (start: number) => {
      if (start < medicines.length) {
        timer = setTimeout(() => {
          medicines.slice(start, start + FOLDED_PER_TICK).forEach(searchableText)
          foldFrom(start + FOLDED_PER_TICK)
        }, 0)
      }
    }
    foldFrom(0)
    return () => clearTimeout(timer)
  }, [medicines])

/** Sorts, then applies the chips, then the search, so that a keystroke redoes only the last. */
export const useBrowse = (rebuyIds: ReadonlySet<string>) => {
  const { query, status, type, sort } = useBrowseStore()
  const medicines = useCabinet(state => state.medicines)
  const locations = useCabinet(state => state.locations)
  const soon = useWarningWindow()
  const [sorterFor] = useState(() => memoize(createSorter))

  const all = sorterFor(sort)(medicines)
  const withinChips = useMemo(
    () => filterByChips(all, { status, type }, { soon, rebuyIds }),
    [all, status, type, soon, rebuyIds],
  )
  const matches = useMemo(
    () => filterByQuery(withinChips, query, locations),
    [withinChips, query, locations],
  )
  const mayBeHidden = matches.length === 0 && withinChips.length < all.length
  const hiddenByChips = mayBeHidden ? filterByQuery(all, query, locations).length : 0
  useSearchWarmUp(all)

  return { query, status, withinChips, matches, hiddenByChips }
}
