import { createRequiredContext } from '@/shared/lib'
import type { Services } from './services'

export const [ServicesProvider, useServices] = createRequiredContext<Services>('Services')
