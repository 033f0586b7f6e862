import { StyleSheet } from 'react-native'
import { oncePerObject } from '@/shared/lib'
import { type Palette, usePalette } from './palette'

/** Makes a component's `useStyles`. The styles are built once for each palette. */
export const createStyleHook = <Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
) => {
  const stylesFor = oncePerObject((palette: Palette) => StyleSheet.create(build(palette)))
  return function useStyles(): Styles {
    return stylesFor(usePalette())
  }
}
