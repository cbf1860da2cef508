import {expect, test, type APIRequestContext} from '@playwright/test';
import {randomUUID} from 'node:crypto';

import {createSampleStaff} from '../dev/sampleStall/staff';
import {getRecordId} from '../src/models/action';
import {createProductLine} from '../src/models/line';
import {createProductDraft} from '../src/models/product';
import type {Account, Action, PushRow, Sale, Schemas, Session} from '../src/models/types';
import {MS_PER_DAY} from '../src/utils/time';

const BASE_PATHS = {'Go server': '/api', 'fake server': '/fake'};

function createRow(action: Action): PushRow {
  return {id: randomUUID(), recordId: getRecordId(action), action};
}

function createCategoryRow(name: string): PushRow {
  return createRow({
    saveCategory: {id: randomUUID(), name, sort: 0, updatedAt: new Date().toISOString()},
  });
}

/** Returns the rows that stock 10 teas, and then sell 2. */
function createSaleRows(employeeId: string): [PushRow, PushRow] {
  const at = new Date().toISOString();
  const product = {
    ...createProductDraft({id: randomUUID(), name: 'Tea', price: 5000, tracksStock: true}),
    updatedAt: at,
  };
  const movement = {
    id: randomUUID(),
    productId: product.id,
    deltaThousandths: 10_000,
    employeeId,
    at,
  };
  const sale: Sale = {
    id: randomUUID(),
    orderId: randomUUID(),
    number: 1,
    lines: [createProductLine(randomUUID(), product, {quantityThousandths: 2000})],
    subtotal: 10_000,
    discount: 0,
    total: 10_000,
    transactions: [{method: 'transfer', amount: 10_000}],
    employeeId,
    businessDate: at.slice(0, 10),
    utcOffsetMinutes: 0,
    paidAt: at,
  };
  return [
    createRow({saveProduct: {product, movements: [{...movement, reason: 'restock'}]}}),
    createRow({completeSale: {sale}}),
  ];
}

async function requestCode(request: APIRequestContext, basePath: string) {
  const email = `${randomUUID()}@example.com`;
  expect((await request.post(`${basePath}/auth/login`, {data: {email}})).status()).toBe(202);
  const {code} = await (await request.get(`${basePath}/dev/mail`, {params: {email}})).json();
  const submitCode = (typedCode: string) =>
    request.post(`${basePath}/auth/login`, {
      data: {email, code: typedCode, deviceId: randomUUID()},
    });
  return {code: code as string, submitCode};
}

async function openStore(request: APIRequestContext, basePath: string) {
  const {code, submitCode} = await requestCode(request, basePath);
  const {token, syncEpoch}: Session = await (await submitCode(code)).json();
  const headers = {Authorization: `Bearer ${token}`};
  const post = (path: string, data: object) => request.post(basePath + path, {headers, data});
  const {setup} = createSampleStaff(new Date().toISOString());
  const account: Account = await (await post('/store', setup)).json();
  return {
    account,
    ownerId: setup.owner.id,
    claim: (referralCode: string) => post('/referrals/claim', {code: referralCode}),
    push: async (rows: PushRow[]): Promise<Schemas['PushResult'][]> =>
      (await (await post('/sync/push', {syncEpoch, rows})).json()).results,
    async pull(since = 0, limit = 100): Promise<Schemas['PullResponse']> {
      return (
        await request.get(`${basePath}/sync/pull`, {headers, params: {since, limit, syncEpoch}})
      ).json();
    },
  };
}

for (const [serverName, basePath] of Object.entries(BASE_PATHS)) {
  test.describe(`the ${serverName}`, () => {
    test('refuses a wrong code with 401', async ({request}) => {
      const {code, submitCode} = await requestCode(request, basePath);

      const response = await submitCode(code === '111111' ? '222222' : '111111');

      expect([response.status(), (await response.json()).code]).toEqual([401, 'invalid_code']);
    });

    test('accepts a code only once', async ({request}) => {
      const {code, submitCode} = await requestCode(request, basePath);

      const responses = [await submitCode(code), await submitCode(code)];

      expect(responses.map(response => response.status())).toEqual([200, 401]);
    });

    test('refuses a pull without a token', async ({request}) => {
      const response = await request.get(`${basePath}/sync/pull?since=0&syncEpoch=any`);

      expect([response.status(), (await response.json()).code]).toEqual([401, 'unauthorized']);
    });

    test('returns a new store with its owner', async ({request}) => {
      const client = await openStore(request, basePath);

      expect(await client.pull()).toMatchObject({
        account: {hasStore: true, deviceLetter: 'A'},
        changes: {store: {name: 'Warung Bu Sri'}, employees: [{id: client.ownerId, isOwner: true}]},
      });
    });

    test('applies a repeated sale once', async ({request}) => {
      const client = await openStore(request, basePath);
      const [productRow, saleRow] = createSaleRows(client.ownerId);
      await client.push([productRow, saleRow]);

      expect(await client.push([saleRow])).toEqual([{status: 'duplicate'}]);

      expect((await client.pull()).changes).toMatchObject({
        sales: [{total: 10_000}],
        stockLevels: [{quantityThousandths: 8000}],
      });
    });

    test('rejects a malformed row alone', async ({request}) => {
      const client = await openStore(request, basePath);

      const results = await client.push([createRow({}), createCategoryRow('Drinks')]);

      expect(results).toMatchObject([
        {status: 'rejected', code: 'invalid_row'},
        {status: 'applied'},
      ]);
    });

    test('pages the changes after a revision', async ({request}) => {
      const client = await openStore(request, basePath);
      const {revision} = await client.pull();
      await client.push(['Meals', 'Drinks', 'Snacks'].map(createCategoryRow));

      const firstPage = await client.pull(revision, 2);
      const secondPage = await client.pull(firstPage.revision, 2);

      expect(
        [firstPage, secondPage].map(page => [page.changes.categories?.length, page.hasMore]),
      ).toEqual([
        [2, true],
        [1, false],
      ]);
    });

    test('gives both users 7 days of PRO for a claim', async ({request}) => {
      const [owner, claimer] = [
        await openStore(request, basePath),
        await openStore(request, basePath),
      ];

      await claimer.claim(owner.account.referralCode);

      for (const {account} of [await owner.pull(), await claimer.pull()]) {
        expect((Date.parse(account.proUntil ?? '') - Date.now()) / MS_PER_DAY).toBeCloseTo(7, 1);
      }
    });

    test('names the cause of each refused claim', async ({request}) => {
      const [owner, claimer] = [
        await openStore(request, basePath),
        await openStore(request, basePath),
      ];
      await claimer.claim(owner.account.referralCode);

      const responses = [
        await owner.claim('ZZZZZZZZ'),
        await owner.claim(owner.account.referralCode),
        await claimer.claim(owner.account.referralCode),
      ];

      const failures = await Promise.all(
        responses.map(async response => [response.status(), (await response.json()).code]),
      );
      expect(failures).toEqual([
        [404, 'referral_unknown'],
        [409, 'referral_own'],
        [409, 'referral_already_claimed'],
      ]);
    });
  });
}
