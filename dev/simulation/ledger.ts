import {StoreModel} from './model';

/** `uncertain` covers a kill or a storage failure during the action, and a later Discard. */
export type Outcome = 'confirmed' | 'refused' | 'uncertain';

export interface LedgerEntry {
  name: string;
  outcome: Outcome;
  /** Every id that the app created during the action. Those of its Outbox rows are among them. */
  createdIds: string[];
}

/** One owner's account: what its users were told, and what the server accepted. */
export class SimulatedAccount {
  readonly model = new StoreModel();
  readonly entries: LedgerEntry[] = [];
  /** The total of each sale whose receipt was shown, by sale id. */
  readonly receiptTotals = new Map<string, number>();
  userId = '';

  constructor(readonly email: string) {}

  /** The owner gave these rows up, so they may or may not be on the server. */
  recordDiscard(recordId: string, rowIds: string[]): void {
    this.receiptTotals.delete(recordId);
    this.entries
      .filter(entry => entry.createdIds.some(id => rowIds.includes(id)))
      .forEach(entry => (entry.outcome = 'uncertain'));
  }
}
