import MapPin from 'lucide-react-native/icons/map-pin'
import MessageSquare from 'lucide-react-native/icons/message-square'
import { View } from 'react-native'
import { DISCLAIMER, LOCAL_DATA_NOTE } from '@/entities/settings'
import { ExportBackupRow, ImportBackupRow } from '@/features/backup'
import { restoreBrowsing } from '@/features/browse-medicines'
import { EraseDataRow } from '@/features/erase-data'
import { GuideRow } from '@/features/open-guide'
import { WarningSettings } from '@/features/set-warnings'
import { ExportSpreadsheetRow, ImportSpreadsheetRow } from '@/features/spreadsheet'
import type { TabScreenProps } from '@/shared/config'
import { bestEffort } from '@/shared/lib'
import { useServices } from '@/shared/services'
import { AppText, Screen, ScrollBody, Section, SettingsRow } from '@/shared/ui'

export const SettingsScreen = ({ navigation: { navigate } }: TabScreenProps) => {
  const { flags } = useServices()
  return (
    <Screen title='Settings'>
      <ScrollBody>
        <Section title='Cabinet'>
          <View>
            <WarningSettings />
            <SettingsRow
              icon={MapPin}
              title='Manage locations'
              subtitle='Rename them, or delete unused ones'
              onPress={() => navigate('Locations')}
            />
          </View>
        </Section>
        <Section title='Your data'>
          <View>
            <ExportBackupRow />
            <ImportBackupRow onChosen={file => navigate('ImportBackup', file)} />
            <ExportSpreadsheetRow />
            <ImportSpreadsheetRow onChosen={file => navigate('ImportSpreadsheet', file)} />
            <EraseDataRow onErased={() => bestEffort(restoreBrowsing(flags))} />
          </View>
        </Section>
        <Section title='About'>
          <View>
            <GuideRow />
            <SettingsRow
              icon={MessageSquare}
              title='Share a suggestion'
              subtitle='Nothing is sent automatically'
              onPress={() => navigate('Suggestion')}
            />
          </View>
        </Section>
        {[DISCLAIMER, LOCAL_DATA_NOTE].map(text => (
          <AppText key={text} variant='small' color='secondary'>
            {text}
          </AppText>
        ))}
      </ScrollBody>
    </Screen>
  )
}
