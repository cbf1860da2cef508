import {MemoryDisk} from '../../dev/standIns/memoryDatabase';
import {RecordBatch} from './recordBatch';

test('serializes only the values that differ from the stored ones', async () => {
  const database = new MemoryDisk().openDatabase('test');
  await database.setMany({unchanged: '[1]', changed: '[1]'});
  const batch = new RecordBatch(database);
  await batch.load(['unchanged', 'changed']);

  batch.write('unchanged', [1]);
  batch.write('changed', [2]);

  expect(batch.serializeWrites()).toEqual({changed: '[2]'});
});
