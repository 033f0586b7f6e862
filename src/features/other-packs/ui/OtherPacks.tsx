import sortBy from 'lodash-es/sortBy'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import PackagePlus from 'lucide-react-native/icons/package-plus'
import { useMemo } from 'react'
import { locationNameOf, useCabinet, useWarningWindow } from '@/entities/cabinet'
import {
  badgesFor,
  effectiveExpiry,
  foldedName,
  formatEffectiveExpiry,
  quantityLabel,
  type Medicine,
  StatusBadges,
} from '@/entities/medicine'
import { AppText, Button, CardButton, Column, FirstFew, Icon, Section } from '@/shared/ui'

interface OtherPacksProps {
  medicine: Medicine
  onOpen: (id: string) => void
  onAdd: () => void
}

export const OtherPacks = ({ medicine, onOpen, onAdd }: OtherPacksProps) => {
  const medicines = useCabinet(state => state.medicines)
  const locations = useCabinet(state => state.locations)
  const soon = useWarningWindow()
  const packs = useMemo(() => {
    const name = foldedName(medicine)
    const others = [...medicines.values()].filter(
      pack => foldedName(pack) === name && pack.id !== medicine.id,
    )
    return sortBy(others, effectiveExpiry)
  }, [medicines, medicine])

  return (
    <Section title='Other packs'>
      <FirstFew items={packs}>
        {pack => (
          <CardButton key={pack.id} onPress={() => onOpen(pack.id)}>
            <Column fill>
              <AppText variant='strong'>{locationNameOf(locations, pack) || 'No location'}</AppText>
              <AppText variant='small' color='secondary'>
                {`${formatEffectiveExpiry(pack) || 'No date'} · ${quantityLabel(pack.quantity, pack.unit)}`}
              </AppText>
              <StatusBadges badges={badgesFor(pack, soon)} />
            </Column>
            <Icon glyph={ChevronRight} />
          </CardButton>
        )}
      </FirstFew>
      <Button label='Add another pack' variant='outlined' icon={PackagePlus} onPress={onAdd} />
    </Section>
  )
}
