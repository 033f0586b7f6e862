import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import * as v from 'valibot'
import { type Entry, useWarningWindow } from '@/entities/cabinet'
import { draftSchema, expiryStatus, NO_EXPIRY } from '@/entities/medicine'
import { Announced, Icon, Row } from '@/shared/ui'

const datesSchema = v.pick(draftSchema, ['expiry', 'openedDate', 'daysAfterOpening'])

/** A warning and not an error: people log old stock too. */
export const AlreadyExpired = ({ entry }: { entry: Entry }) => {
  const soon = useWarningWindow()
  const { success, output } = v.safeParse(datesSchema, entry)
  const isExpired =
    success && expiryStatus({ ...output, ...(output.expiry ?? NO_EXPIRY) }, soon) === 'expired'
  return (
    isExpired && (
      <Row gap='xs'>
        <Icon glyph={TriangleAlert} color='warning' size={16} />
        <Announced variant='label' color='warning'>
          Already expired
        </Announced>
      </Row>
    )
  )
}
