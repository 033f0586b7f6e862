import { create } from 'zustand'
import { bestEffort } from '@/shared/lib'
import type { Flags } from '@/shared/services'
import type { Chips } from './chips'
import { SORT_ORDERS, type SortOrder } from './sort'

interface BrowseState extends Chips {
  query: string
  sort: SortOrder
}

const SORT_FLAG = 'sortOrder'
const NO_FILTERS = { query: '', status: 'All', type: null } as const

export const useBrowseStore = create<BrowseState>(() => ({
  ...NO_FILTERS,
  sort: 'Expiry ascending',
}))

export const setFilters = (filters: Partial<Omit<BrowseState, 'sort'>>): void =>
  useBrowseStore.setState(filters)

export const clearFilters = (): void => setFilters(NO_FILTERS)

export const chooseSort = (sort: SortOrder, flags: Flags): void => {
  useBrowseStore.setState({ sort })
  void bestEffort(flags.set(SORT_FLAG, sort))
}

/** Starts afresh, but for the remembered sort order. */
export const restoreBrowsing = async (flags: Flags): Promise<void> => {
  const remembered = await flags.get(SORT_FLAG)
  const initial = useBrowseStore.getInitialState()
  const sort = SORT_ORDERS.find(order => order === remembered) ?? initial.sort
  useBrowseStore.setState({ ...initial, sort })
}
