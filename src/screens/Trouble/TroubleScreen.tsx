import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useEffect } from 'react'
import { useServices } from '@/shared/services'
import { Button, Placard, Screen, ScrollBody } from '@/shared/ui'

const TROUBLES = {
  database: {
    title: "Couldn't open your cabinet",
    advice: 'Check that the phone has free space, or restart it.',
  },
  newerDatabase: {
    title: 'Your cabinet is from a newer Medlar',
    advice: 'Update the app to open it.',
  },
  crash: {
    title: 'Something went wrong',
    advice: "This screen couldn't be shown.",
  },
}

interface TroubleScreenProps {
  trouble: keyof typeof TROUBLES
  onRetry: () => void
}

export const TroubleScreen = ({ trouble, onRetry }: TroubleScreenProps) => {
  const { title, advice } = TROUBLES[trouble]
  const { hideSplash } = useServices()
  useEffect(() => {
    hideSplash()
  }, [hideSplash])

  return (
    <Screen title='Medlar'>
      <ScrollBody>
        <Placard
          icon={TriangleAlert}
          tone='warning'
          title={title}
          lines={[advice, 'Nothing was deleted.']}
        >
          <Button label='Try again' onPress={onRetry} />
        </Placard>
      </ScrollBody>
    </Screen>
  )
}
