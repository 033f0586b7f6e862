import { createContext, useContext } from 'react'

/** Every text colour has a contrast of 4.5:1 or more on the grounds that it is used on. */
export const LIGHT_PALETTE = {
  page: '#FFFFFF',
  card: '#FFFFFF',
  input: '#FAFAFA',
  bar: '#FFFFFF',
  text: '#1A1A1A',
  secondary: '#666666',
  secondaryTint: '#F0F0F0',
  placeholder: '#737373',
  primary: '#338245',
  onPrimary: '#FFFFFF',
  accent: '#2A6E39',
  accentTint: '#E8F5E9',
  danger: '#C62828',
  dangerTint: '#FFEBEE',
  warning: '#A26100',
  warningTint: '#FFF3E0',
  divider: '#E0E0E0',
  chipBorder: '#E0E0E0',
  border: '#919191',
  shadow: 'rgba(0, 0, 0, 0.07)',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  black: '#000000',
  white: '#FFFFFF',
}

export type Palette = typeof LIGHT_PALETTE

export const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  page: '#1A1A1A',
  card: '#2A2A2A',
  input: '#2A2A2A',
  bar: '#121212',
  text: '#FFFFFF',
  secondary: '#B0B0B0',
  secondaryTint: '#383838',
  placeholder: '#9E9E9E',
  primary: '#40A356',
  onPrimary: '#1A1A1A',
  accent: '#6BC77F',
  accentTint: '#1F3524',
  danger: '#FF5454',
  dangerTint: '#3F2323',
  warning: '#FF9800',
  warningTint: '#3F2E16',
  divider: '#333333',
  chipBorder: '#4D4D4D',
  border: '#737373',
  shadow: 'rgba(0, 0, 0, 0.3)',
}

/** A text colour that comes with a tinted ground. */
export type Tone = 'secondary' | 'accent' | 'danger' | 'warning'

export const PaletteContext = createContext(LIGHT_PALETTE)

export const usePalette = (): Palette => useContext(PaletteContext)
