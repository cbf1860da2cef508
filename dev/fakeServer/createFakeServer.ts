import type {PushRow, Schemas} from '../../src/models/types';
import type {Clock} from '../../src/services/types';
import {FakeAccounts, SYNC_EPOCH, toAccount} from './fakeAccounts';
import {FakeStore} from './fakeStore';
import {listDeletionLogs, listSales} from './history';
import {getWindowStartDate} from './pullWindow';
import {FakeFailure, type FakeRequest, type FakeResponse, type FakeRoute} from './types';

function applyRow(store: FakeStore, {id, action}: PushRow): Schemas['PushResult'] {
  if (store.appliedRowIds.has(id)) {
    return {status: 'duplicate'};
  }
  if (Object.keys(action).length !== 1) {
    return {status: 'rejected', code: 'invalid_row'};
  }
  try {
    store.apply(action);
  } catch (error) {
    return {status: 'rejected', code: 'unknown_record', message: String(error)};
  }
  store.appliedRowIds.add(id);
  return {status: 'applied'};
}

/** An in-memory server for sign-in, store creation, sync and referral claims. */
export function createFakeServer(clock: Pick<Clock, 'getTimeMs'>) {
  const accounts = new FakeAccounts(clock);
  const createResponse = (body: unknown): FakeResponse => ({status: 200, body});

  function getCaller({authorization = ''}: FakeRequest) {
    const caller = accounts.callersByToken.get(authorization.replace('Bearer ', ''));
    if (!caller) {
      throw new FakeFailure(401, 'unauthorized');
    }
    return caller;
  }

  function getStore(request: FakeRequest): FakeStore {
    const {store} = getCaller(request).user;
    if (!store) {
      throw new FakeFailure(409, 'store_required');
    }
    return store;
  }

  function pullChanges(request: FakeRequest): Schemas['PullResponse'] {
    const store = getStore(request);
    const {since, limit = 100, baselineRevision = store.revision} = request.query;
    const newEntries = store.listEntries().filter(entry => entry.revision > Number(since));
    const page = newEntries.slice(0, Number(limit));
    const hasMore = page.length < newEntries.length;
    return {
      changes: store.toChanges(page),
      revision: (hasMore ? page.at(-1)?.revision : undefined) ?? store.revision,
      baselineRevision: Number(baselineRevision),
      hasMore,
      windowStartDate: getWindowStartDate(clock.getTimeMs()),
      serverTime: new Date(clock.getTimeMs()).toISOString(),
      account: toAccount(getCaller(request)),
    };
  }

  const routes: Record<string, FakeRoute> = {
    'GET /dev/mail'({query: {email = ''}}) {
      const code = accounts.codesByEmail.get(email.toLowerCase());
      return code ? createResponse({code}) : {status: 404};
    },
    'POST /auth/login'({body}) {
      const session = accounts.logIn(body as Schemas['LoginRequest']);
      return session ? createResponse(session) : {status: 202};
    },
    'POST /auth/renew': request => createResponse(accounts.createSession(getCaller(request))),
    'POST /store'(request) {
      const caller = getCaller(request);
      caller.user.store ??= new FakeStore(request.body as Schemas['StoreSetup']);
      return createResponse(toAccount(caller));
    },
    'POST /sync/push'(request) {
      const store = getStore(request);
      const {rows} = request.body as Schemas['PushRequest'];
      return createResponse({results: rows.map(row => applyRow(store, row))});
    },
    'GET /sync/pull': request => createResponse(pullChanges(request)),
    'GET /sales': request => createResponse(listSales(getStore(request), request.query)),
    'GET /deletion-logs': request =>
      createResponse(listDeletionLogs(getStore(request), request.query)),
    'POST /sync/lookup'(request) {
      const store = getStore(request);
      const {ids} = request.body as Schemas['LookupRequest'];
      return createResponse(
        store.toChanges(store.listEntries().filter(({record}) => ids.includes(record.id))),
      );
    },
    'POST /referrals/claim'(request) {
      const caller = getCaller(request);
      accounts.claimReferral(caller.user, (request.body as Schemas['ReferralClaim']).code);
      return createResponse(toAccount(caller));
    },
  };

  return {
    accounts,
    syncEpoch: SYNC_EPOCH,
    /** By method and path, such as `GET /sales`. A test may add or replace one. */
    routes,
    async handleRequest(request: FakeRequest): Promise<FakeResponse> {
      try {
        const route = routes[`${request.method} ${request.path}`];
        if (!route) {
          throw new FakeFailure(404, 'not_found');
        }
        return await route(request);
      } catch (error) {
        const {status, code, message} =
          error instanceof FakeFailure
            ? error
            : {status: 500, code: 'internal', message: String(error)};
        return {status, body: {code, message}};
      }
    },
  };
}

export type FakeServer = ReturnType<typeof createFakeServer>;
