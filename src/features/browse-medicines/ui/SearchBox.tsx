import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { TextInput, View } from 'react-native'
import { CORNER, SPACE, TEXT_SIZE, TOUCH_TARGET } from '@/shared/config'
import { createStyleHook, usePalette } from '@/shared/theme'
import { Icon, IconButton } from '@/shared/ui'
import { setFilters, useBrowseStore } from '../model/browseStore'

export const SearchBox = () => {
  const styles = useStyles()
  const palette = usePalette()
  const query = useBrowseStore(state => state.query)
  return (
    <View style={styles.box}>
      <Icon glyph={Search} size={20} />
      <TextInput
        aria-label='Search'
        placeholder='Search'
        placeholderTextColor={palette.placeholder}
        cursorColor={palette.primary}
        autoCapitalize='none'
        autoCorrect={false}
        returnKeyType='search'
        style={styles.input}
        value={query}
        onChangeText={text => setFilters({ query: text })}
      />
      {query !== '' && (
        <IconButton label='Clear search' icon={X} onPress={() => setFilters({ query: '' })} />
      )}
    </View>
  )
}

const useStyles = createStyleHook(palette => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginHorizontal: SPACE.md,
    marginBottom: SPACE.xs,
    paddingLeft: 12,
    borderRadius: CORNER.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.input,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    fontSize: TEXT_SIZE.body,
    color: palette.text,
  },
}))
