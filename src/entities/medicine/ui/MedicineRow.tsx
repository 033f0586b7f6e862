import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { memo } from 'react'
import { View } from 'react-native'
import { useServices } from '@/shared/services'
import { createStyleHook } from '@/shared/theme'
import { AppText, CardButton, Icon } from '@/shared/ui'
import type { WarningWindow } from '../model/expiry'
import { packFacts } from '../model/kinds'
import type { Medicine } from '../model/medicine'
import { storedPhoto } from '../model/photo'
import { PackPhoto } from './PackPhoto'
import { badgesFor, StatusBadges } from './StatusBadges'
import { typeIcon } from './typeIcon'

interface MedicineRowProps {
  medicine: Medicine
  locationName: string
  soon: WarningWindow
  /** Turns the row into a checkbox. */
  selected?: boolean
  /** One more badge. */
  note?: string
  onPress: (id: string) => void
  onLongPress?: (id: string) => void
}

export const MedicineRow = memo(function MedicineRow(props: MedicineRowProps) {
  const { medicine, locationName, soon, selected, note, onPress, onLongPress } = props
  const { id, name, type, photoPath } = medicine
  const styles = useStyles()
  const { files } = useServices()
  const facts = packFacts(medicine, locationName)
  const badges = badgesFor(medicine, soon).concat(note ? { label: note, tone: 'accent' } : [])

  return (
    <CardButton
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={[name, ...facts, ...badges.map(({ label }) => label)].join(', ')}
      style={selected && styles.selected}
      onPress={() => onPress(id)}
      onLongPress={onLongPress && (() => onLongPress(id))}
    >
      <PackPhoto
        path={photoPath ? storedPhoto(files, photoPath).thumbnail : undefined}
        placeholder={typeIcon(type)}
        style={styles.photo}
      />
      <View style={styles.words}>
        <AppText variant='strong'>{name}</AppText>
        <AppText variant='small' color='secondary'>
          {facts.join(' · ')}
        </AppText>
        <StatusBadges badges={badges} />
      </View>
      {selected !== undefined && (
        <Icon glyph={selected ? CircleCheck : Circle} color={selected ? 'accent' : 'border'} />
      )}
    </CardButton>
  )
})

const useStyles = createStyleHook(palette => ({
  selected: { borderColor: palette.primary, boxShadow: `0 0 0 1px ${palette.primary}` },
  photo: { width: 56, height: 56 },
  words: { flex: 1 },
}))
