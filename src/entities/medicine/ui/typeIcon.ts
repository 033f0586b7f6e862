import type { Glyph } from '@/shared/ui'
import type { MedicineType } from '../model/kinds'

/** One path each: when a keystroke gives a row another type, no view has to be mounted for it. */
const OUTLINES: Record<MedicineType, string> = {
  tablet:
    'M2 8a6 6 0 1 0 12 0A6 6 0 1 0 2 8h12M13 17.5a4.5 4.5 0 1 0 9 0 4.5 4.5 0 1 0-9 0m1.3 3.2 6.4-6.4',
  capsule: 'M4 13l9-9a5 5 0 0 1 7 7l-9 9a5 5 0 0 1-7-7zM8.5 8.5l7 7',
  syrup: 'M9 2h6v4H9zM9 6c0 2-3 2-3 5v9q0 2 2 2h8q2 0 2-2v-9c0-3-3-3-3-5M6 13h12M6 18h12',
  drops: 'M12 2C9 7 5 10 5 15a7 7 0 0 0 14 0c0-5-4-8-7-13zM9 15q0 3 3 3',
  cream: 'M5 2h14l-3 16H8zM6 6h12M9.5 18v4h5v-4',
  spray: 'M4 12q0-2 2-2h7q2 0 2 2v8q0 2-2 2H6q-2 0-2-2zM7 10V4h5v6M16 4l4-2M16 7l4 1',
  injection: 'M14 5l5 5-9 9H5v-5zM5 19l-3 3M12 3l9 9M17 7l3-3M18 2l4 4M8 11l2 2M11 8l2 2',
  patch: 'M21 14V7q0-4-4-4H7Q3 3 3 7v10q0 4 4 4h7l7-7h-3q-4 0-4 4v3M8 8h.1M13 8h.1M8 13h.1',
  other: 'M3 9l3-5h12l3 5v11H3zM3 9h18M10 13h4',
}

export const typeIcon = (type: MedicineType): Glyph => OUTLINES[type]
