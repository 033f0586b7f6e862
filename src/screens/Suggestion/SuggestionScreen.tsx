import { SuggestionForm } from '@/features/share-suggestion'
import type { ScreenProps } from '@/shared/config'
import { Screen } from '@/shared/ui'

export const SuggestionScreen = ({ navigation }: ScreenProps<'Suggestion'>) => (
  <Screen title='Share a suggestion' onBack={navigation.goBack}>
    <SuggestionForm />
  </Screen>
)
