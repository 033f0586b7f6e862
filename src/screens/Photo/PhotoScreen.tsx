import { useCabinet } from '@/entities/cabinet'
import { storedPhoto } from '@/entities/medicine'
import { ZoomablePhoto } from '@/features/zoom-photo'
import type { ScreenProps } from '@/shared/config'
import { useServices } from '@/shared/services'
import { Screen } from '@/shared/ui'

export const PhotoScreen = ({ navigation, route }: ScreenProps<'Photo'>) => {
  const { files } = useServices()
  const photoPath = useCabinet(state => state.medicines.get(route.params.id)?.photoPath)
  return (
    <Screen title='Photo' onBack={navigation.goBack}>
      <ZoomablePhoto path={photoPath ? storedPhoto(files, photoPath).full : undefined} />
    </Screen>
  )
}
