import { useState } from 'react'
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { CORNER } from '@/shared/config'
import { useServices } from '@/shared/services'
import { createStyleHook } from '@/shared/theme'
import { type Glyph, Icon } from '@/shared/ui'

interface PackPhotoProps {
  /** The file's absolute path. */
  path: string | undefined
  /** Shown when there is no photo, or its file is missing. */
  placeholder: Glyph
  style: StyleProp<ViewStyle>
}

export const PackPhoto = ({ path, placeholder, style }: PackPhotoProps) => {
  const styles = useStyles()
  const { files } = useServices()
  const [missingPath, setMissingPath] = useState<string>()
  return (
    <View aria-hidden style={[styles.tile, style]}>
      {path && path !== missingPath ? (
        <Image
          source={{ uri: files.uriOf(path) }}
          resizeMode='contain'
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
          onError={() => setMissingPath(path)}
        />
      ) : (
        <Icon glyph={placeholder} color='accent' size={28} />
      )}
    </View>
  )
}

const useStyles = createStyleHook(palette => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: CORNER.field,
    backgroundColor: palette.accentTint,
  },
}))
