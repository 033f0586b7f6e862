import BookOpen from 'lucide-react-native/icons/book-open'
import { useAction } from '@/shared/lib'
import { useServices } from '@/shared/services'
import { SettingsRow } from '@/shared/ui'

export const GuideRow = () => {
  const { links, guideUrl } = useServices()
  const { run, error } = useAction("Couldn't open the guide")
  return (
    <SettingsRow
      icon={BookOpen}
      title='Official guide'
      subtitle='Opens in your browser'
      error={error}
      onPress={() => run(() => links.open(guideUrl))}
    />
  )
}
