import {getProductAppearance} from './productAppearance';

test.each([
  ['Nasi Goreng Ayam', 'rice'],
  ['Ayam Penyet + 2 Nasi Putih', 'food-drumstick'],
  ['Indomie Kuah Telur', 'noodles'],
  ['Es Teh', 'cup'],
  ['Es Jeruk', 'fruit-citrus'],
  ['Iced Coffee', 'coffee'],
  ['Steak Burrito', 'food-steak'],
  ['Pulsa', 'silverware-fork-knife'],
])('guesses the icon of %s', (name, expectedIcon) => {
  expect(getProductAppearance({name}).icon).toBe(expectedIcon);
});

test("keeps the owner's icon and tint", () => {
  expect(getProductAppearance({name: 'Es Teh', icon: 'pizza', tint: 'rose'})).toEqual({
    icon: 'pizza',
    tint: 'rose',
  });
});

test('ignores an icon and a tint that this version does not know', () => {
  expect(getProductAppearance({name: 'Es Teh', icon: 'durian', tint: 'gold'})).toEqual({
    icon: 'cup',
    tint: 'cyan',
  });
});
