import ImageOff from 'lucide-react-native/icons/image-off'
import MapPin from 'lucide-react-native/icons/map-pin'
import { StyleSheet } from 'react-native'
import { locationNameOf, useCabinet, useWarningWindow } from '@/entities/cabinet'
import {
  badgesFor,
  type Medicine,
  PackPhoto,
  StatusBadges,
  storedPhoto,
  typeIcon,
  typeLabel,
} from '@/entities/medicine'
import { CORNER } from '@/shared/config'
import { useServices } from '@/shared/services'
import { AppText, Column, Icon, Row, Touchable } from '@/shared/ui'

interface PackHeadingProps {
  medicine: Medicine
  onZoom: () => void
}

export const PackHeading = ({ medicine, onZoom }: PackHeadingProps) => {
  const { name, type, photoPath } = medicine
  const { files } = useServices()
  const soon = useWarningWindow()
  const location = useCabinet(state => locationNameOf(state.locations, medicine))
  const traits = [
    { icon: typeIcon(type), text: typeLabel(type) },
    { icon: MapPin, text: location || 'No location' },
  ]

  return (
    <>
      {photoPath !== null && (
        <Touchable aria-label='Zoom photo' onPress={onZoom} style={styles.photoButton}>
          <PackPhoto
            path={storedPhoto(files, photoPath).full}
            placeholder={ImageOff}
            style={styles.photo}
          />
        </Touchable>
      )}
      <Column gap='xs'>
        <AppText role='heading' variant='title'>
          {name}
        </AppText>
        <Row wrap gap='md'>
          {traits.map(({ icon, text }, index) => (
            <Row key={index} gap='xs' style={styles.shrinks}>
              <Icon glyph={icon} color='primary' size={18} />
              <AppText color='secondary' style={styles.shrinks}>
                {text}
              </AppText>
            </Row>
          ))}
        </Row>
        <StatusBadges badges={badgesFor(medicine, soon)} />
      </Column>
    </>
  )
}

const styles = StyleSheet.create({
  photoButton: { alignSelf: 'center', width: '100%', maxWidth: 400 },
  photo: { aspectRatio: 1, borderRadius: CORNER.sheet },
  shrinks: { flexShrink: 1 },
})
