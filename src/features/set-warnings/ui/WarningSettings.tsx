import Bell from 'lucide-react-native/icons/bell'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import { useState } from 'react'
import { changeSettings, useCabinet, useKeeper } from '@/entities/cabinet'
import { typedWarningDaysSchema } from '@/entities/settings'
import { countOf } from '@/shared/lib'
import { PromptDialog, SettingsRow, SettingsSwitch, toastFailure } from '@/shared/ui'

export const WarningSettings = () => {
  const { apply } = useKeeper()
  const { warningDays, autoExpiryNotify } = useCabinet(state => state.settings)
  const [editing, setEditing] = useState(false)
  // A native switch springs back unless its value follows the tap at once.
  const [switchingTo, setSwitchingTo] = useState<boolean>()

  const handleSwitch = async (on: boolean) => {
    setSwitchingTo(on)
    await apply(changeSettings({ autoExpiryNotify: on })).catch(toastFailure)
    setSwitchingTo(undefined)
  }

  return (
    <>
      <SettingsRow
        icon={CalendarClock}
        title='Expiry warning window'
        subtitle={`${countOf(warningDays, 'day')} before a medicine expires`}
        onPress={() => setEditing(true)}
      />
      <SettingsSwitch
        icon={Bell}
        label='Automatic expiry notifications'
        hint='At 09:00, without medicine names'
        value={switchingTo ?? autoExpiryNotify}
        onChange={handleSwitch}
      />
      {editing && (
        <PromptDialog
          title='Expiry warning window'
          message='How many days ahead should a medicine count as expiring soon?'
          label='Days'
          initialText={String(warningDays)}
          keyboard={{ inputMode: 'numeric' }}
          schema={typedWarningDaysSchema}
          onSubmit={days => apply(changeSettings({ warningDays: days }))}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  )
}
