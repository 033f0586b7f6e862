import { CORNER, SPACE } from '@/shared/config'
import { createStyleHook } from '@/shared/theme'

/** The frame that text fields and pickers share. */
export const useFieldStyles = createStyleHook(palette => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    borderRadius: CORNER.field,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.input,
  },
  focused: { borderColor: palette.primary, boxShadow: `0 0 0 1px ${palette.primary}` },
  invalid: { borderColor: palette.danger, boxShadow: `0 0 0 1px ${palette.danger}` },
  inside: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: SPACE.sm - 1,
  },
  trailing: { paddingRight: 12 },
}))
