import Camera from 'lucide-react-native/icons/camera'
import ImageIcon from 'lucide-react-native/icons/image'
import X from 'lucide-react-native/icons/x'
import { Pressable, View } from 'react-native'
import { PackPhoto } from '@/entities/medicine'
import { CORNER } from '@/shared/config'
import type { PhotoOrigin } from '@/shared/services'
import { createStyleHook } from '@/shared/theme'
import { Button, Column, ErrorText, Icon, PermissionBanner, Row, Touchable } from '@/shared/ui'
import type { PhotoDraft } from '../model/usePhotoDraft'

const EXPLANATIONS: Record<PhotoOrigin, string> = {
  camera:
    "Medlar isn't allowed to use the camera. Allow it in settings, or choose from the gallery.",
  gallery: "Medlar isn't allowed to open the gallery. Allow it in settings, or take a photo.",
}

export const PhotoField = ({ draft }: { draft: PhotoDraft }) => {
  const { photo, denied, error, pick, remove } = draft
  const styles = useStyles()
  return (
    <Column gap='sm'>
      <Row wrap gap='xs'>
        <View>
          <Pressable accessible={false} tabIndex={-1} onPress={() => pick('camera')}>
            <PackPhoto path={photo?.thumbnail} placeholder={Camera} style={styles.tile} />
          </Pressable>
          {photo && (
            <Touchable aria-label='Remove photo' style={styles.remove} onPress={remove}>
              <View style={styles.removeDisc}>
                <Icon glyph={X} color='page' size={16} />
              </View>
            </Touchable>
          )}
        </View>
        <Column style={styles.sources}>
          <Button label='Take photo' variant='plain' icon={Camera} onPress={() => pick('camera')} />
          <Button
            label='Choose from gallery'
            variant='plain'
            icon={ImageIcon}
            onPress={() => pick('gallery')}
          />
        </Column>
      </Row>
      <ErrorText>{error}</ErrorText>
      {denied && <PermissionBanner>{EXPLANATIONS[denied]}</PermissionBanner>}
    </Column>
  )
}

const useStyles = createStyleHook(palette => ({
  tile: { width: 80, height: 80, borderRadius: CORNER.card },
  sources: { alignItems: 'flex-start', maxWidth: '100%' },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
    padding: 4,
  },
  removeDisc: { padding: 4, borderRadius: CORNER.pill, backgroundColor: palette.text },
}))
