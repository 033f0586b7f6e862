import { SpreadsheetImport } from '@/features/spreadsheet'
import type { ScreenProps } from '@/shared/config'
import { Screen } from '@/shared/ui'

export const ImportSpreadsheetScreen = ({
  navigation,
  route,
}: ScreenProps<'ImportSpreadsheet'>) => (
  <Screen title='Import spreadsheet' onBack={navigation.goBack}>
    <SpreadsheetImport file={route.params} onDone={navigation.goBack} />
  </Screen>
)
