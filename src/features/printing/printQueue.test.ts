import {createStandInPrinter, NARROW_PRINTER} from '../../../dev/printer/createStandInPrinter';
import {createRow} from '../../models/receipt/blocks';
import {encodeEscPos} from '../../models/receipt/escPos';
import {systemClock} from '../../services/systemClock';
import {
  CONNECT_TIMEOUT_MS,
  createPrintQueue,
  IDLE_DISCONNECT_DELAY_MS,
  WRITE_TIMEOUT_MS,
} from './printQueue';

jest.useFakeTimers();

const createLines = (prefix, lineCount) =>
  Array.from({length: lineCount}, (_, index) => `${prefix} ${index + 1}`);

function createQueue(portOverrides = {}) {
  const printer = createStandInPrinter(systemClock);
  const queue = createPrintQueue({...printer, ...portOverrides}, systemClock);
  function sendLines(lines) {
    const receipt = {name: 'Order 1', blocks: lines.map(line => createRow('body', line))};
    return queue.send(NARROW_PRINTER.address, encodeEscPos(receipt, 58));
  }
  return {printer, sendLines};
}

test('prints two jobs one after the other', async () => {
  const {printer, sendLines} = createQueue();
  const papers = [createLines('Tea', 30), createLines('Rice', 30)];

  papers.forEach(sendLines);
  await jest.runAllTimersAsync();

  expect(printer.getPrintedText()).toEqual(papers);
});

test('times out a connection that never opens', async () => {
  const {sendLines} = createQueue({connect: () => new Promise(() => {})});

  const result = sendLines(['Tea']);
  await jest.advanceTimersByTimeAsync(CONNECT_TIMEOUT_MS);

  expect(await result).toBe('unreachable');
});

test('runs the next job after a write that never returns', async () => {
  const {printer, sendLines} = createQueue();
  printer.setState({fault: 'writeHangs'});
  const results = Promise.all([sendLines(['Tea']), sendLines(['Rice'])]);
  await jest.advanceTimersByTimeAsync(WRITE_TIMEOUT_MS - 1);

  printer.setState({fault: 'none'});
  await jest.runAllTimersAsync();

  expect(await results).toEqual(['interrupted', 'sent']);
});

test('does not send a half-printed job again', async () => {
  const {printer, sendLines} = createQueue();
  sendLines(createLines('Tea', 30));
  await jest.advanceTimersByTimeAsync(0);

  printer.setState({fault: 'writeThrows'});
  await jest.runAllTimersAsync();
  printer.setState({fault: 'none'});
  await jest.runAllTimersAsync();

  expect(printer.getState().papers).toMatchObject([{isFed: false}]);
});

test('disconnects only after the printer has had time to finish', async () => {
  const disconnect = jest.fn(async () => {});
  const {sendLines} = createQueue({disconnect});

  sendLines(['Tea']);
  await jest.advanceTimersByTimeAsync(IDLE_DISCONNECT_DELAY_MS);
  expect(disconnect).not.toHaveBeenCalled();
  await jest.runAllTimersAsync();

  expect(disconnect).toHaveBeenCalledTimes(1);
});

test('stays connected for a job that starts before the idle disconnect', async () => {
  const {sendLines} = createQueue();
  sendLines(['Tea']);
  await jest.advanceTimersByTimeAsync(IDLE_DISCONNECT_DELAY_MS);

  const result = sendLines(createLines('Rice', 70));
  await jest.runAllTimersAsync();

  expect(await result).toBe('sent');
});
