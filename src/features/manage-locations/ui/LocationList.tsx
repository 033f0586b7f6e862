import MapPin from 'lucide-react-native/icons/map-pin'
import { useMemo } from 'react'
import { useCabinet, useSortedLocations } from '@/entities/cabinet'
import { CardList, Placard } from '@/shared/ui'
import { countByLocation } from '../model/changes'
import { LocationCard } from './LocationCard'

export const LocationList = () => {
  const locations = useSortedLocations()
  const medicines = useCabinet(state => state.medicines)
  const countAt = useMemo(() => countByLocation(medicines), [medicines])
  return (
    <CardList
      data={locations}
      renderItem={({ item }) => <LocationCard location={item} medicineCount={countAt(item.id)} />}
      ListEmptyComponent={
        <Placard
          icon={MapPin}
          title='No locations yet'
          lines={['Type one when you add or edit a medicine.']}
        />
      }
    />
  )
}
