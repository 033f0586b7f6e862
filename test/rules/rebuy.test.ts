import { formatRebuyList, listToRebuy } from '@/features/rebuy/model/rebuyList'
import { aMedicine, SOON } from '../support/records'

const expiryDate = '2026-12-31'

test.each([
  ['an empty pack', [{ quantity: 0 }], [0]],
  ['an empty pack beside a full one', [{ quantity: 0 }, { name: 'ASPIRIN', quantity: 9 }], []],
  ['an empty pack beside an expired one', [{ quantity: 0 }, { quantity: 9, expiryDate }], [0]],
  ['an empty pack beside one in another unit', [{ quantity: 0 }, { quantity: 9, unit: 'ml' }], [0]],
  ['an expired pack alone', [{ quantity: 9, expiryDate }], []],
  ['an expired pack with a low mark', [{ quantity: 9, lowMark: 2, expiryDate }], [0]],
  ['a total at the low mark', [{ quantity: 0.1, lowMark: 0.3 }, { quantity: 0.2 }], [0.3]],
  ['a total over the low mark', [{ quantity: 2, lowMark: 5 }, { quantity: 4 }], []],
  [
    'a total under the higher of two marks',
    [
      { quantity: 2, lowMark: 1 },
      { quantity: 2, lowMark: 5 },
    ],
    [4],
  ],
])('%s', (_, packs, left) => {
  expect(
    listToRebuy(
      packs.map(pack => aMedicine(pack)),
      SOON,
    ).map(item => item.left),
  ).toEqual(left)
})

test('the shared list is plain text in name order', () => {
  const packs = [aMedicine({ name: 'Zinc', quantity: 0 }), aMedicine({ quantity: 2, lowMark: 5 })]
  expect(formatRebuyList(listToRebuy(packs, SOON))).toBe(
    'To rebuy\n• Aspirin (2 pieces left)\n• Zinc (none left)',
  )
})
