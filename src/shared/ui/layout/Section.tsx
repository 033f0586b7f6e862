import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { Tone } from '@/shared/theme'
import { AppText } from '../basics/AppText'
import { Column } from './Stack'

interface SectionProps {
  title: string
  tone?: Tone
  children: ReactNode
}

export const Section = ({ title, tone = 'accent', children }: SectionProps) => (
  <Column gap='sm'>
    <AppText role='heading' variant='label' color={tone}>
      {title}
    </AppText>
    {children}
  </Column>
)

interface FactProps {
  label: string
  value: string
  /** Shown, more faintly, in place of an empty value. */
  otherwise?: string
}

export const Fact = ({ label, value, otherwise }: FactProps) => (
  <View accessible>
    <AppText variant='caption' color='secondary'>
      {label}
    </AppText>
    <AppText color={value ? 'text' : 'secondary'}>{value || otherwise}</AppText>
  </View>
)
