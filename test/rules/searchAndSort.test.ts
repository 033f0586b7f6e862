import fc from 'fast-check'
import { filterByQuery } from '@/features/browse-medicines/model/search'
import { createSorter, SORT_ORDERS } from '@/features/browse-medicines/model/sort'
import { findCloseMatches } from '@/features/close-matches/model/findCloseMatches'
import { suggestProducts } from '@/features/edit-medicine/model/suggestProducts'
import { holds } from '../support/property'
import { aMedicine, byId, idOf } from '../support/records'

const named = (...names) => names.map(name => aMedicine({ name }))
const namesOf = medicines => medicines.map(({ name }) => name)

describe('search', () => {
  const locations = byId([{ id: 'k', name: 'Küche' }])
  const medicines = [
    ...named(
      'comprimé',
      'Thuốc',
      'Ντεπόν',
      'ΟΡΟΣ',
      'Головная',
      'Children’s',
      'Gel 1%',
      'Zinc (oral)',
    ),
    aMedicine({
      name: 'Alpha',
      purpose: 'beta',
      notes: 'gamma\ndelta',
      friendLabel: 'Upstairs',
      locationId: 'k',
      prescriptionNote: 'hidden',
    }),
  ]

  test.each([
    ['comprime', ['comprimé']],
    ['thuoc', ['Thuốc']],
    ['ντεπον', ['Ντεπόν']],
    ['ορόσ', ['ΟΡΟΣ']],
    ['головная', ['Головная']],
    ["children's", ['Children’s']],
    ['1%', ['Gel 1%']],
    ['(', ['Zinc (oral)']],
    ["'", ['Children’s']],
    ['.*', []],
    ...['LPH', 'beta ', 'gamma delta', 'stairs', 'kuche'].map(query => [query, ['Alpha']]),
    ...['alphabeta', 'alpha beta', 'alpha\nbeta', 'hidden'].map(query => [query, []]),
  ])('%j finds %j', (query, found) => {
    expect(namesOf(filterByQuery(medicines, query, locations))).toEqual(found)
  })
})

describe('sort', () => {
  const sorted = (order, medicines) => namesOf(createSorter(order)(byId(medicines)))

  test('by name ignores case and accents, and counts numbers', () => {
    expect(sorted('Name', named('zinc', 'Éosine', 'B12', 'Aspirin', 'B6'))).toEqual([
      'Aspirin',
      'B6',
      'B12',
      'Éosine',
      'zinc',
    ])
    expect(sorted('Name', named('X 10', 'X 0.5', 'X 2', 'X 0,25', 'X'))).toEqual([
      'X',
      'X 0,25',
      'X 0.5',
      'X 2',
      'X 10',
    ])
  })

  test('by expiry goes by the last good day, with undated packs last', () => {
    const medicines = [
      aMedicine({ name: 'a undated' }),
      aMedicine({ name: 'b month', expiryDate: '2027-03-01', expiryMonthOnly: true }),
      aMedicine({ name: 'c day', expiryDate: '2027-03-15' }),
      aMedicine({
        name: 'd opened',
        expiryDate: '2029-01-01',
        openedDate: '2027-01-01',
        daysAfterOpening: 28,
      }),
    ]
    expect(sorted('Expiry ascending', medicines)).toEqual([
      'd opened',
      'c day',
      'b month',
      'a undated',
    ])
  })

  test('by recently added puts the newest first', () => {
    const medicines = ['2025', '2027', '2026'].map(year =>
      aMedicine({ name: year, createdAt: `${year}-01-01T00:00Z` }),
    )
    expect(sorted('Recently added', medicines)).toEqual(['2027', '2026', '2025'])
  })

  test('after any edits, the kept order equals a fresh sort', () => {
    const edit = fc.record({
      id: fc.nat(12).map(idOf),
      name: fc.constantFrom('a', 'B', 'b2', null),
      expiryDate: fc.constantFrom('2027-01-01', '2028-01-01', null),
    })
    holds(
      fc.property(
        fc.constantFrom(...SORT_ORDERS),
        fc.array(edit, { minLength: 20 }),
        (order, edits) => {
          const sort = createSorter(order)
          let medicines = new Map()
          for (const fields of edits) {
            medicines = new Map([...medicines].filter(([id]) => id !== fields.id))
            if (fields.name) {
              medicines.set(fields.id, aMedicine(fields))
            }
            expect(sort(medicines)).toEqual(createSorter(order)(medicines))
          }
        },
      ),
      30,
    )
  })
})

describe('close matches', () => {
  const medicines = named(
    'Paracetamol',
    'Prednisolone',
    'Ibuprofen 400',
    'Ibuprofen 200mg',
    'Cephalexin',
    'Vitamin B6 12 tablets',
    'Zinc',
    'Bisoprolol 2,5 mg',
    'Nasal spray',
  )

  test.each([
    ['paracetemol', ['Paracetamol']],
    ['aracetamol', ['Paracetamol']],
    ['paracettamol', ['Paracetamol']],
    ['cefalexin', ['Cephalexin']],
    ['cefalexine', ['Cephalexin']],
    ['ibuprophen 400', ['Ibuprofen 400']],
    ['200 ibuprofen', ['Ibuprofen 200mg']],
    ['2.5 bisoprolol', ['Bisoprolol 2,5 mg']],
    ['ibuprofen400', ['Ibuprofen 400']],
    ['nasalspray', ['Nasal spray']],
    ['spray nazal', ['Nasal spray']],
    ...[
      'prednisone',
      'parasetemol',
      'ibuprofen 600',
      'ibuprofen 20',
      'vitamin b12',
      'zink',
      'bisoprolol 5',
      'nazal sprey',
      '-',
    ].map(query => [query, []]),
  ])('%s offers %j', (query, offered) => {
    expect(findCloseMatches(medicines, query).map(({ medicine }) => medicine.name)).toEqual(offered)
  })

  test('each says why it is offered', () => {
    const reasons = ['spray nasal', 'nazal spray'].map(
      query => findCloseMatches(medicines, query)[0].reason,
    )
    expect(reasons).toEqual(['Same words', 'Similar spelling'])
  })
})

test('name suggestions give the newest pack of each name, best fit first', () => {
  const newest = aMedicine({ name: 'PARACETAMOL', createdAt: '2027-01-05T00:00Z' })
  const medicines = [...named("Children's paracetamol", 'Paracetamol', 'Zinc'), newest]
  expect(namesOf(suggestProducts(medicines, 'para'))).toEqual([
    'PARACETAMOL',
    "Children's paracetamol",
  ])
  expect(suggestProducts(medicines, 'p')).toEqual([])
})
