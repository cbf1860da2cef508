import {MemoryDisk} from '../../dev/standIns/memoryDatabase';
import {migrateDatabase} from './migrations';

const appendToLog = step => async database => {
  const {log} = await database.getMany(['log']);
  return {log: `${log ?? ''}${step}`};
};

test('runs only the migrations after the stored version, in order', async () => {
  const disk = new MemoryDisk();
  await migrateDatabase(disk.openDatabase('test'), [appendToLog('a')]);

  await migrateDatabase(disk.openDatabase('test'), ['a', 'b', 'c'].map(appendToLog));

  expect(Object.fromEntries(disk.getEntries('test'))).toEqual({log: 'abc', formatVersion: '3'});
});

test('repeats a migration whose write failed', async () => {
  const disk = new MemoryDisk();
  disk.failNext('setMany');
  await migrateDatabase(disk.openDatabase('test'), [appendToLog('a')]).catch(() => {});

  await migrateDatabase(disk.openDatabase('test'), [appendToLog('a')]);

  expect(disk.getEntries('test').get('log')).toBe('a');
});
