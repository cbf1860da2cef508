import {screen} from '@testing-library/react-native';

import {fill, press, startTestApp} from '../../../dev/testing/testApp';
import {selectModifierGroups} from '../../features/catalog/selectors';

async function fillToppings() {
  const app = await startTestApp();
  await app.render('ModifierGroups');
  await press('New group');
  await fill('Group name', 'Toppings');
  await press(/Choose several/, 'radio');
  await fill('Option 1', 'Egg');
  await fill('Extra price of option 1', '3.000');
  await press('Add option');
  await fill('Option 2', 'Shallots');
  return app;
}

test('saves a group with priced and free options', async () => {
  const app = await fillToppings();

  await press('Save group');

  expect(selectModifierGroups(app.state)).toMatchObject([
    {
      name: 'Toppings',
      allowsMultiple: true,
      options: [
        {name: 'Egg', price: 3000},
        {name: 'Shallots', price: 0},
      ],
    },
  ]);
});

test.each([
  ['Option 2', '', 'Enter a name.'],
  ['Option 2', 'EGG', 'Another option has this name.'],
  ['Extra price of option 2', '-1', 'Cannot be negative.'],
])('refuses %s "%s"', async (label, text, expectedMessage) => {
  await fillToppings();
  await fill(label, text);

  await press('Save group');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('removing an option keeps the ids of the others', async () => {
  const app = await fillToppings();
  await press('Save group');
  const [, shallots] = selectModifierGroups(app.state)[0].options;
  await press(/^Toppings/);
  await press('Remove option 1');

  await press('Save group');

  expect(selectModifierGroups(app.state)[0].options).toEqual([shallots]);
});

test('deletes a group after confirmation', async () => {
  await fillToppings();
  await press('Save group');
  await press(/^Toppings/);
  await press('Delete group');

  await press('Delete');

  expect(screen.getByText('No modifier groups yet')).toBeVisible();
});
