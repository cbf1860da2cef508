import {actAs, addEmployee, TEST_EMPLOYEE_PIN, TEST_OWNER_PIN} from '../../../dev/testing/actions';
import {receiveChanges, startOfflineDevice} from '../../../dev/testing/offlineDevice';
import {receiveDeactivation} from '../../../dev/testing/roles';
import {CASHIER_PERMISSIONS} from '../../models/permissions';
import {selectActingEmployee, selectEmployees, selectOwner, selectPositions} from './selectors';
import {deletePosition, saveEmployee, savePosition, switchEmployee} from './thunks';

let device;

beforeEach(async () => {
  device = await startOfflineDevice();
});

afterEach(() => device.runtime.stop());

const findPosition = name => selectPositions(device.state).find(other => other.name === name);
const findEmployee = name => selectEmployees(device.state).find(other => other.name === name);
const tryOwnerPin = pin => device.dispatch(switchEmployee(selectOwner(device.state).id, pin));

function expectRefusal(thunk, code) {
  return expect(device.dispatch(thunk)).rejects.toMatchObject({code});
}

function createDraft(fields = {}) {
  const positionId = findPosition('Cashier').id;
  return {id: 'new', name: 'Rina', positionId, isActive: true, pin: '4444', ...fields};
}

async function addCashiers(...names) {
  for (const name of names) {
    await device.dispatch(addEmployee(name, 'Cashier'));
  }
}

async function guessOwnerPin(attemptCount) {
  for (let index = 0; index < attemptCount; index++) {
    await tryOwnerPin('0000');
  }
}

describe('employees', () => {
  test("cannot be added before the owner's PIN", () =>
    expectRefusal(saveEmployee(createDraft()), 'ownerPinRequired'));

  test.each([undefined, '', '123', '12345', '12a4'])('refuse the PIN %p', async pin => {
    await addCashiers('Ani');

    await expectRefusal(saveEmployee(createDraft({pin})), 'invalidPin');
  });

  test('need a position that exists', async () => {
    await addCashiers('Ani');

    await expectRefusal(saveEmployee(createDraft({positionId: 'deleted'})), 'notFound');
  });

  test('with the same PIN have different hashes', async () => {
    await addCashiers('Ani', 'Budi');

    expect(findEmployee('Ani').pinHash).not.toBe(findEmployee('Budi').pinHash);
  });

  test('are limited to three without PRO', async () => {
    await addCashiers('Ani', 'Budi', 'Citra');

    await expectRefusal(saveEmployee(createDraft()), 'employeeLimit');
  });

  test('do not count toward the limit once deactivated', async () => {
    await addCashiers('Ani', 'Budi', 'Citra');
    await device.dispatch(saveEmployee({...findEmployee('Ani'), isActive: false}));

    await device.dispatch(saveEmployee(createDraft()));

    expect(findEmployee('Rina').isActive).toBe(true);
  });

  test('never include an inactive owner', async () => {
    await device.dispatch(saveEmployee({...selectOwner(device.state), isActive: false}));

    expect(selectOwner(device.state).isActive).toBe(true);
  });

  test('keep their position from being deleted', async () => {
    await addCashiers('Ani');

    await expectRefusal(deletePosition(findPosition('Cashier').id), 'positionInUse');
  });
});

describe('a supervisor who may sell and manage employees', () => {
  beforeEach(async () => {
    const permissions = {...CASHIER_PERMISSIONS, canManageEmployees: true};
    await device.dispatch(savePosition({id: 'supervisor', name: 'Supervisor', ...permissions}));
    await device.dispatch(addEmployee('Maya', 'Manager'));
    await device.dispatch(actAs('Supervisor'));
  });

  test('adds a cashier', async () => {
    await device.dispatch(saveEmployee(createDraft()));

    expect(findEmployee('Rina').isActive).toBe(true);
  });

  test('cannot add a permission to their own position', () =>
    expectRefusal(savePosition({...findPosition('Supervisor'), canDelete: true}), 'notPermitted'));

  test('cannot give a position that holds more', () =>
    expectRefusal(
      saveEmployee(createDraft({positionId: findPosition('Manager').id})),
      'notPermitted',
    ));

  test.each(['Sri', 'Maya'])('cannot change the PIN of %s, who holds more', name =>
    expectRefusal(saveEmployee({...findEmployee(name), pin: '9999'}), 'notPermitted'),
  );
});

describe('switching from a cashier', () => {
  beforeEach(() => device.dispatch(actAs('Cashier')));

  test('survives a restart', async () => {
    await device.restart();

    expect(selectActingEmployee(device.state).name).toBe('Dedi');
  });

  test("refuses the cashier's PIN for the owner", async () => {
    expect(await tryOwnerPin(TEST_EMPLOYEE_PIN)).toBe('wrongPin');
  });

  test('accepts the right PIN as the fifth entry', async () => {
    await guessOwnerPin(4);

    expect(await tryOwnerPin(TEST_OWNER_PIN)).toBe('switched');
  });

  test('stays locked across a restart after five wrong entries', async () => {
    await guessOwnerPin(5);

    await device.restart();

    expect(await tryOwnerPin(TEST_OWNER_PIN)).toBe('locked');
  });

  test('unlocks after 60 seconds', async () => {
    await guessOwnerPin(5);

    await device.services.clock.advance(60_000);

    expect(await tryOwnerPin(TEST_OWNER_PIN)).toBe('switched');
  });

  test('locks even if the cashier enters their own PIN between guesses', async () => {
    await guessOwnerPin(4);
    await device.dispatch(switchEmployee(findEmployee('Dedi').id, TEST_EMPLOYEE_PIN));

    await guessOwnerPin(1);

    expect(await tryOwnerPin(TEST_OWNER_PIN)).toBe('locked');
  });

  test("refuses a deactivated employee's PIN", async () => {
    await device.dispatch(receiveDeactivation());

    const result = await device.dispatch(
      switchEmployee(findEmployee('Dedi').id, TEST_EMPLOYEE_PIN),
    );

    expect(result).toBe('wrongPin');
  });

  test('needs a PIN again after a reactivation', async () => {
    await device.dispatch(receiveDeactivation());

    await device.dispatch(receiveChanges({employees: [{...findEmployee('Dedi'), isActive: true}]}));

    expect(selectActingEmployee(device.state)).toBeUndefined();
  });
});
