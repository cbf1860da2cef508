import {CASHIER_PERMISSIONS, MANAGER_PERMISSIONS} from '../../src/models/permissions';
import {hashPin} from '../../src/models/pin';
import type {Employee, Schemas} from '../../src/models/types';
import {systemRandom} from '../../src/services/systemRandom';

export const SAMPLE_PINS = {Sri: '1111', Dedi: '2222', Maya: '3333'};

/** Returns the store with its owner, and the two other employees. */
export function createSampleStaff(updatedAt: string): {
  setup: Schemas['StoreSetup'];
  employees: Employee[];
} {
  const createRecord = (name: string) => ({id: systemRandom.createUuid(), name, updatedAt});
  const cashier = {...createRecord('Cashier'), ...CASHIER_PERMISSIONS};
  const manager = {...createRecord('Manager'), ...MANAGER_PERMISSIONS};
  const createEmployee = (name: keyof typeof SAMPLE_PINS, positionId?: string): Employee => ({
    ...createRecord(name),
    positionId,
    pinHash: hashPin(SAMPLE_PINS[name], systemRandom.createUuid()),
    isOwner: positionId === undefined,
    isActive: true,
  });

  return {
    setup: {
      store: {
        name: 'Warung Bu Sri',
        receiptFooter: 'Terima kasih, sampai jumpa!',
        currency: 'IDR',
        currencyExponent: 0,
        locale: 'id-ID',
        dayStartHour: 0,
        tracksPreparation: false,
        updatedAt,
      },
      owner: createEmployee('Sri'),
      positions: [cashier, manager],
    },
    employees: [createEmployee('Dedi', cashier.id), createEmployee('Maya', manager.id)],
  };
}
