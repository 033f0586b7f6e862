import Share2 from 'lucide-react-native/icons/share-2'
import { StyleSheet } from 'react-native'
import { SPACE } from '@/shared/config'
import { useAction } from '@/shared/lib'
import { useServices } from '@/shared/services'
import { Button, Column, ErrorText } from '@/shared/ui'
import { formatRebuyList, type RebuyItem } from '../model/rebuyList'

export const ShareRebuyButton = ({ items }: { items: RebuyItem[] }) => {
  const { shareSheet } = useServices()
  const { run, error } = useAction("Couldn't share the list")
  return (
    <Column gap='xs' style={styles.block}>
      <Button
        label='Share list'
        variant='outlined'
        icon={Share2}
        onPress={() => run(() => shareSheet.shareText(formatRebuyList(items)))}
      />
      <ErrorText>{error}</ErrorText>
    </Column>
  )
}

const styles = StyleSheet.create({ block: { marginTop: SPACE.sm } })
