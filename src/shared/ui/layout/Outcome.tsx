import CircleCheck from 'lucide-react-native/icons/circle-check'
import FileX from 'lucide-react-native/icons/file-x'
import { Button } from '../basics/Button'
import { Placard } from './Placard'
import { ScrollBody } from './ScrollBody'

interface OutcomeProps {
  /** The first line is the headline. */
  lines: (string | false)[]
  failed?: boolean
  onDone: () => void
}

/** How an import ended. */
export const Outcome = ({ lines: [title, ...lines], failed = false, onDone }: OutcomeProps) => (
  <ScrollBody footer={<Button label={failed ? 'Close' : 'Done'} onPress={onDone} />}>
    <Placard
      icon={failed ? FileX : CircleCheck}
      tone={failed ? 'danger' : 'accent'}
      title={title || ''}
      lines={[...lines, failed && 'Nothing was changed.']}
    />
  </ScrollBody>
)
