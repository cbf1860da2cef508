import {zodResolver} from '@hookform/resolvers/zod';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {screen} from '@testing-library/react-native';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import {renderComponent} from '../../dev/testing/renderComponent';
import {fill, pickDate, press} from '../../dev/testing/testApp';
import {
  AppText,
  Button,
  ConfirmSheet,
  DateRangeChip,
  ErrorBoundary,
  FormAmountField,
  Sheet,
  showToast,
  StackHeader,
  SwipeActions,
  useNumberRules,
  useUnsavedChangesGuard,
} from '.';

describe('an amount field', () => {
  function AmountForm({onSubmit}) {
    const rules = useNumberRules();
    const {control, handleSubmit} = useForm({
      resolver: zodResolver(z.object({price: rules.optionalAmount()})),
      defaultValues: {price: ''},
    });
    return (
      <>
        <FormAmountField control={control} name="price" label="Price" />
        <Button label="Save" onPress={handleSubmit(({price}) => onSubmit(price))} />
      </>
    );
  }

  async function submitPrice(text: string) {
    const onSubmit = jest.fn();
    await renderComponent(<AmountForm onSubmit={onSubmit} />);
    await fill('Price', text);
    await press('Save');
    return onSubmit;
  }

  test.each([
    ['50.000', 50_000],
    [' ', undefined],
  ])('reads "%s" as %s', async (text, expectedPrice) => {
    expect(await submitPrice(text)).toHaveBeenCalledWith(expectedPrice);
  });

  test.each([
    ['-5', 'Cannot be negative.'],
    ['lima', 'Use digits only.'],
    ['900000001', 'Must be Rp900.000.000 or less.'],
  ])('refuses "%s"', async (text, expectedMessage) => {
    await submitPrice(text);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });
});

test('a confirm sheet does not confirm without its required reason', async () => {
  const onConfirm = jest.fn();
  await renderComponent(
    <ConfirmSheet
      isOpen
      title="Void?"
      reason="required"
      confirmLabel="Void"
      onConfirm={onConfirm}
      onClose={jest.fn()}
    />,
  );

  await fill('Reason', '  ');
  await press('Void');

  expect(screen.getByText('Enter a reason.')).toBeVisible();
  expect(onConfirm).not.toHaveBeenCalled();
});

test('a toast outlives the sheet that showed it', async () => {
  function SavingSheet() {
    const [isOpen, setIsOpen] = useState(true);
    function saveAndClose() {
      showToast('success', 'Saved');
      setIsOpen(false);
    }
    return (
      <Sheet
        isOpen={isOpen}
        title="Note"
        onClose={jest.fn()}
        footer={<Button label="Save" onPress={saveAndClose} />}
      />
    );
  }
  await renderComponent(<SavingSheet />);

  await press('Save');

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('a custom date range never ends before it starts', async () => {
  const onChange = jest.fn();
  await renderComponent(<DateRangeChip value="today" today="2027-01-10" onChange={onChange} />);
  await press('Today');

  await pickDate('To', '2027-01-05');
  await press('Apply');

  expect(onChange).toHaveBeenCalledWith({from: '2027-01-05', to: '2027-01-05'});
});

test('swipe actions stay hidden from a screen reader', async () => {
  const actions = [
    {label: 'Delete', icon: 'trash-can-outline', tone: 'danger', onPress: jest.fn()},
  ];
  await renderComponent(
    <SwipeActions actions={actions}>
      <AppText>Tea</AppText>
    </SwipeActions>,
  );

  expect(screen.getByText('Tea')).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Delete'})).toBeNull();
});

test('the recovery screen mounts the children again on Retry', async () => {
  const errorLog = jest.spyOn(console, 'error').mockImplementation();
  let isBroken = true;
  function Content() {
    if (isBroken) {
      throw new Error('rendering failed');
    }
    return <AppText>Recovered</AppText>;
  }
  await renderComponent(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  errorLog.mockRestore();
  isBroken = false;

  await press('Retry');

  expect(screen.getByText('Recovered')).toBeVisible();
});

describe('the unsaved-changes guard', () => {
  const Stack = createNativeStackNavigator();

  function ListScreen({navigation}) {
    return <Button label="Open" onPress={() => navigation.navigate('Form')} />;
  }

  function FormScreen({navigation}) {
    const {guardSheet, allowLeaving} = useUnsavedChangesGuard(true);
    function saveForm() {
      allowLeaving();
      navigation.goBack();
    }
    return (
      <>
        <StackHeader title="Form" />
        <Button label="Save" onPress={saveForm} />
        {guardSheet}
      </>
    );
  }

  beforeEach(async () => {
    await renderComponent(
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="List" component={ListScreen} />
        <Stack.Screen name="Form" component={FormScreen} />
      </Stack.Navigator>,
    );
    await press('Open');
  });

  test('stays on the form after Keep editing', async () => {
    await press('Back');
    await press('Keep editing');

    expect(screen.getByText('Form')).toBeVisible();
  });

  test('leaves after Discard', async () => {
    await press('Back');
    await press('Discard');

    expect(screen.queryByText('Form')).toBeNull();
  });

  test('leaves without asking after a save', async () => {
    await press('Save');

    expect(screen.queryByText('Form')).toBeNull();
  });
});
