import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';

import type {Thunks} from '../../dev/preview/previewHandle';
import type {SwitchState} from '../../dev/preview/previewSwitches';
import type {StoreSetupInput} from '../../src/features/settings/thunks';
import type {AppThunk, RootState} from '../../src/features/types';
import type {RouteTarget} from '../../src/navigation/useAppNavigation';

type ThunkArguments<Name extends keyof Thunks> = Thunks[Name] extends (
  ...values: infer Values
) => unknown
  ? Values
  : never;
type ThunkResult<Name extends keyof Thunks> = Thunks[Name] extends (
  ...values: never
) => AppThunk<infer Result>
  ? Result
  : never;

/** One phone: a page with storage of its own, running the app against the real server. */
export class Device {
  email = `sri.${randomUUID().slice(0, 8)}@example.com`;

  constructor(readonly page: Page) {}

  /** Opens the app in English, signed out. */
  async launch(): Promise<void> {
    await this.page.goto('/');
    await this.waitUntilStarted();
    await this.page.evaluate(() => window.awning.runtime.setPreferences({language: 'en'}));
  }

  /** Kills and reopens the app. Storage and the switches survive. */
  async restart(): Promise<void> {
    await this.page.reload();
    await this.waitUntilStarted();
  }

  /** Signs in to a new, empty store: "Test stall", owned by Sri, in rupiah. */
  async openStore(input?: Partial<StoreSetupInput>): Promise<void> {
    await this.page.evaluate(values => window.awning.openStore(values.email, values.input), {
      email: this.email,
      input,
    });
    await this.getButton('Open menu').waitFor();
  }

  async openSampleStall(): Promise<void> {
    await this.page.evaluate(email => window.awning.openSampleStall(email), this.email);
    await this.getButton('Open menu').waitFor();
  }

  /** Signs in to the store of `other` as a further device. */
  async join(other: Device): Promise<void> {
    this.email = other.email;
    await this.openStore();
  }

  /** Dispatches one of the thunks in dev/preview/thunks.ts, and returns its result. */
  dispatch<Name extends keyof Thunks>(
    name: Name,
    ...values: ThunkArguments<Name>
  ): Promise<ThunkResult<Name>> {
    const call: {name: keyof Thunks; values: unknown[]} = {name, values};
    return this.page.evaluate(
      thunk => window.awning.dispatch(thunk.name, thunk.values),
      call,
    ) as Promise<ThunkResult<Name>>;
  }

  getState(): Promise<RootState> {
    return this.page.evaluate(() => window.awning.getState());
  }

  navigate(...target: RouteTarget): Promise<void> {
    return this.page.evaluate(
      route => window.awning.navigate(route as RouteTarget),
      target as unknown,
    );
  }

  setSwitches(change: Partial<SwitchState>): Promise<void> {
    return this.page.evaluate(state => window.awning.switches.setState(state), change);
  }

  setOffline(isOffline: boolean): Promise<void> {
    return this.setSwitches({isOffline});
  }

  /** Returns the texts and files that were given to the share sheet, oldest first. */
  getShared() {
    return this.page.evaluate(() => window.awning.services.shareSheet.getState());
  }

  getEmailedCode(): Promise<string> {
    return this.page.evaluate(() => window.awning.latestMail.getState().code ?? '');
  }

  /** A string matches the whole accessible name. While a sheet is open, only it is searched. */
  getControl(role: Parameters<Page['getByRole']>[0], name: string | RegExp) {
    return this.getTopLayer().getByRole(role, {name, exact: true});
  }

  getButton(name: string | RegExp) {
    return this.getControl('button', name);
  }

  /** Leaves out the text of screens that are mounted but covered. */
  getText(text: string | RegExp) {
    return this.page
      .getByText(text, {exact: true})
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({visible: true});
  }

  press(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button'): Promise<void> {
    return this.getControl(role, name).click();
  }

  fill(label: string, text: string): Promise<void> {
    return this.getControl('textbox', label).fill(text);
  }

  async selectOption(label: string, optionLabel: string): Promise<void> {
    await this.getControl('combobox', label).selectOption({label: optionLabel});
  }

  /** Presses each character of `keys` on the in-app keypad. */
  async pressKeys(keys: string): Promise<void> {
    for (const key of keys) {
      await this.press(key);
    }
  }

  /** Chooses a `YYYY-MM-DD` date for a `DateField`. */
  async pickDate(label: string, date: string): Promise<void> {
    await this.press(label);
    await this.fill('YYYY-MM-DD', date);
    await this.press('Use this date');
  }

  private getTopLayer() {
    return this.page.locator('#root, [aria-modal="true"]').last();
  }

  private async waitUntilStarted(): Promise<void> {
    await this.page.waitForFunction(
      () => window.awning && window.awning.runtime.getSnapshot().status !== 'loading',
    );
  }
}
