import Bandage from 'lucide-react-native/icons/bandage'
import Droplets from 'lucide-react-native/icons/droplets'
import Milk from 'lucide-react-native/icons/milk'
import Package from 'lucide-react-native/icons/package'
import Pill from 'lucide-react-native/icons/pill'
import SoapDispenserDroplet from 'lucide-react-native/icons/soap-dispenser-droplet'
import SprayCan from 'lucide-react-native/icons/spray-can'
import Syringe from 'lucide-react-native/icons/syringe'
import Tablets from 'lucide-react-native/icons/tablets'
import type { Glyph } from '@/shared/ui'
import type { MedicineType } from '../model/kinds'

const ICONS: Record<MedicineType, Glyph> = {
  tablet: Tablets,
  capsule: Pill,
  syrup: Milk,
  drops: Droplets,
  cream: SoapDispenserDroplet,
  spray: SprayCan,
  injection: Syringe,
  patch: Bandage,
  other: Package,
}

export const typeIcon = (type: MedicineType): Glyph => ICONS[type]
