import mapValues from 'lodash-es/mapValues'
import { StyleSheet, Text, type TextProps } from 'react-native'
import { TEXT_SIZE } from '@/shared/config'
import { createStyleHook, type Palette } from '@/shared/theme'

export interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS
  color?: keyof Palette
}

export const AppText = ({ variant = 'body', color = 'text', style, ...props }: AppTextProps) => {
  const colors = useColorStyles()
  const level = props.role === 'heading' ? 2 : undefined
  return <Text aria-level={level} style={[VARIANTS[variant], colors[color], style]} {...props} />
}

const VARIANTS = StyleSheet.create({
  title: { fontSize: TEXT_SIZE.title, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: TEXT_SIZE.heading, lineHeight: 24, fontWeight: '600' },
  strong: { fontSize: TEXT_SIZE.body, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: TEXT_SIZE.body, lineHeight: 22 },
  label: { fontSize: TEXT_SIZE.small, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: TEXT_SIZE.small, lineHeight: 20 },
  caption: { fontSize: TEXT_SIZE.caption, lineHeight: 16, fontWeight: '500' },
})

const useColorStyles = createStyleHook(palette => mapValues(palette, color => ({ color })))
