import type { Entry } from '@/entities/cabinet'
import { type CalendarDay, shiftDay } from '@/shared/lib'
import type { PackDesign } from './packPicture'

interface SamplePack extends Partial<Entry> {
  picture?: PackDesign
  reminder?: string
}

const box = (name: string, contents: string, hue: number): PackDesign => ({
  name,
  contents,
  hue,
  shape: 'box',
})
const bottle = (name: string, contents: string, hue: number): PackDesign => ({
  name,
  contents,
  hue,
  shape: 'bottle',
})

/** A household's cabinet, dated from today so that it always has something of every status. */
export const samplePacks = (today: CalendarDay): SamplePack[] => {
  const day = (fromToday: number) => shiftDay(today, fromToday)
  const month = (fromToday: number) => day(fromToday).slice(0, 7)
  return [
    {
      name: 'Cough syrup',
      type: 'syrup',
      quantity: '60',
      unit: 'ml',
      location: 'Kitchen',
      expiry: month(-70),
      picture: bottle('Cough syrup', '150 ml', 20),
    },
    {
      name: 'Eye drops',
      type: 'drops',
      quantity: '8',
      unit: 'ml',
      location: 'Fridge',
      expiry: month(400),
      openedDate: day(-22),
      daysAfterOpening: '28',
      picture: bottle('Eye drops', '10 ml', 200),
    },
    {
      name: 'Cetirizine 10 mg',
      quantity: '14',
      location: 'Bathroom',
      expiry: day(19),
      picture: box('Cetirizine', '30 tablets', 140),
    },
    {
      name: 'Hydrocortisone 1%',
      type: 'cream',
      quantity: '12.5',
      unit: 'g',
      location: 'Bathroom',
      expiry: day(-12),
      fromFriend: true,
      friendLabel: 'Next door',
    },
    {
      name: 'Paracetamol 500 mg',
      quantity: '4',
      lowMark: '6',
      location: 'Kitchen',
      expiry: month(150),
      picture: box('Paracetamol', '16 tablets', 215),
    },
    {
      name: 'Ibuprofen 200',
      quantity: '20',
      location: 'Bathroom',
      expiry: month(240),
      picture: box('Ibuprofen', '20 tablets', 350),
    },
    {
      name: 'Ibuprofen 200',
      quantity: '6',
      location: 'Travel bag',
      expiry: month(520),
      picture: box('Ibuprofen', '20 tablets', 350),
    },
    {
      name: 'Salbutamol inhaler',
      type: 'spray',
      quantity: '140',
      unit: 'doses',
      location: 'Bedroom',
      expiry: month(300),
      requiresPrescription: true,
      prescriptionNote: 'Repeat, at the corner pharmacy',
      reminder: 'Order the next one',
    },
    {
      name: "Children's paracetamol",
      type: 'syrup',
      quantity: '85',
      unit: 'ml',
      location: 'Kitchen',
      expiry: month(330),
      notes: 'Top shelf, away from the kids',
    },
    {
      name: 'Vitamin D3',
      type: 'capsule',
      quantity: '54',
      location: 'Kitchen',
      expiry: month(610),
      picture: bottle('Vitamin D3', '90 capsules', 38),
    },
    { name: 'Saline nasal spray', type: 'spray', quantity: '0', unit: 'ml', location: 'Bathroom' },
    { name: 'Blister plasters', type: 'patch', quantity: '5', location: 'Travel bag' },
  ]
}
