import {retryRejectedRows} from '../../src/features/outbox/rejectionThunks';
import {selectRejections} from '../../src/features/outbox/selectors';
import {MS_PER_DAY} from '../../src/utils/time';
import type {SimulatedPhone} from './phone';
import {USER_ACTIONS} from './userActions';
import type {World} from './world';

const CLOCK_ERROR_DAY_COUNTS = [0, 0, 0, -0.3, 1, -2, -60, 400];

interface SimulationEvent {
  name: string;
  weight: number;
  run(world: World, phone: SimulatedPhone): unknown;
}

async function performRandomAction(world: World, phone: SimulatedPhone): Promise<void> {
  const action = world.random.pickWeighted(USER_ACTIONS);
  await (action && world.performAction(phone, action));
}

async function resolveRejection(world: World, phone: SimulatedPhone): Promise<void> {
  const account = world.findAccount(phone);
  const rejection = account && world.random.pickItem(selectRejections(phone.device.state));
  if (account && rejection) {
    const isDiscard = world.random.draw(0.3);
    world.countEvent(isDiscard ? 'discard' : 'retry');
    await (isDiscard
      ? world.discardRows(phone, account, rejection.recordId)
      : phone.run(() => phone.device.dispatch(retryRejectedRows([rejection.recordId]))));
  }
}

function setWrongClock({random}: World, phone: SimulatedPhone): void {
  const errorMs = (random.pickItem(CLOCK_ERROR_DAY_COUNTS) ?? 0) * MS_PER_DAY;
  phone.services.clock.timeMs = Date.now() + errorMs;
}

function expireToken(world: World, phone: SimulatedPhone): void {
  const token = phone.runtime.getSnapshot().account?.reduxStore.getState().session.token;
  if (token) {
    world.network.expiredTokens.add(token);
  }
}

function changeSignal({random}: World, phone: SimulatedPhone): void {
  phone.services.network.setConnected(random.draw(0.65));
}

async function restartServer(world: World): Promise<void> {
  if (world.random.draw(0.25)) {
    world.countEvent('server restart');
    await world.server.restart();
  }
}

export const EVENTS: SimulationEvent[] = [
  {name: 'user action', weight: 180, run: performRandomAction},
  {name: 'delivery', weight: 160, run: world => world.deliverMessage()},
  {name: 'timer', weight: 30, run: (_, phone) => phone.services.clock.advance(20_000)},
  {name: 'rejection check', weight: 10, run: resolveRejection},
  {name: 'signal change', weight: 12, run: changeSignal},
  {name: 'wrong clock', weight: 3, run: setWrongClock},
  {name: 'idle kill', weight: 2, run: (_, phone) => phone.kill()},
  {name: 'expired token', weight: 1, run: expireToken},
  {name: 'sign-out', weight: 2, run: (_, phone) => phone.run(() => phone.runtime.signOut())},
  {name: 'server check', weight: 1, run: restartServer},
];
