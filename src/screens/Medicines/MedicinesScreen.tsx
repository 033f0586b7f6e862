import PillBottle from 'lucide-react-native/icons/pill-bottle'
import { useCallback, useEffect } from 'react'
import { useCabinet } from '@/entities/cabinet'
import { RestoreBackupButton } from '@/features/backup'
import { clearFilters } from '@/features/browse-medicines'
import type { TabScreenProps } from '@/shared/config'
import { Button, FloatingButton, Placard, Screen, ScrollBody } from '@/shared/ui'
import { StockedCabinet } from './StockedCabinet'

export const MedicinesScreen = ({ navigation: { navigate } }: TabScreenProps) => {
  const isEmpty = useCabinet(state => state.medicines.size === 0)
  const handleAdd = useCallback(() => navigate('Editor', { mode: 'new' }), [navigate])
  const handleOpen = useCallback((id: string) => navigate('Detail', { id }), [navigate])

  // An empty cabinet shows no filters, so none may be left on to hide the next medicine.
  useEffect(() => {
    if (isEmpty) {
      clearFilters()
    }
  }, [isEmpty])

  if (!isEmpty) {
    return <StockedCabinet onAdd={handleAdd} onOpen={handleOpen} />
  }
  return (
    <Screen title='Medicines'>
      <ScrollBody>
        <Placard
          icon={PillBottle}
          title='No medicines yet'
          lines={['Start with one shelf. Only the name is required.']}
        >
          <Button label='Add' onPress={handleAdd} />
          <RestoreBackupButton onChosen={file => navigate('ImportBackup', file)} />
        </Placard>
      </ScrollBody>
      <FloatingButton label='Add medicine' onPress={handleAdd} />
    </Screen>
  )
}
