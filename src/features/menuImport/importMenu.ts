import {ActionError} from '../../models/actionError';
import {mergeProduct} from '../../models/menuImport/merge';
import {planImport, type PlannedProduct} from '../../models/menuImport/plan';
import type {MenuPreview} from '../../models/menuImport/types';
import {toNameKey} from '../../models/text';
import {splitIntoChunks} from '../../utils/collections';
import {saveCategories} from '../catalog/categoryThunks';
import {saveProducts, type ProductInput} from '../catalog/productThunks';
import {selectCategories, selectProductsById} from '../catalog/selectors';
import {requireRecord} from '../records/userAction';
import {requirePermission} from '../staff/selectors';
import type {AppThunk} from '../types';
import {selectImportCatalog} from './selectors';

const MIN_BATCH_SIZE = 50;

/** Each commit rewrites the whole catalog, so a fixed batch size would make the cost quadratic. */
const MAX_BATCH_COUNT = 8;

export interface ImportProgress {
  savedCount: number;
  totalCount: number;
}

export interface ImportSummary {
  addedCount: number;
  changedCount: number;
  skippedCount: number;
}

/** Adds the categories that the new products of `batch` need, and returns all ids by name key. */
function addMissingCategories(batch: PlannedProduct[]): AppThunk<Map<string, string>> {
  return async (dispatch, getState, {services: {random}}) => {
    const categoryIds = new Map(
      selectCategories(getState()).map(({id, name}) => [toNameKey(name), id]),
    );
    const drafts = [];
    for (const {existingId, categoryName: name} of batch) {
      if (!existingId && name && !categoryIds.has(toNameKey(name))) {
        const id = random.createUuid();
        categoryIds.set(toNameKey(name), id);
        drafts.push({id, name});
      }
    }
    if (drafts.length > 0) {
      await dispatch(saveCategories(drafts));
    }
    return categoryIds;
  };
}

function saveBatch(batch: PlannedProduct[]): AppThunk {
  return async (dispatch, getState, {services: {random}}) => {
    const categoryIds = await dispatch(addMissingCategories(batch));
    // Merging again keeps whatever a pull has changed since the import began.
    const productsById = selectProductsById(getState());
    const inputs = batch.map(({menuProduct, existingId, categoryName = ''}): ProductInput => {
      const existing = existingId ? requireRecord(productsById, existingId) : undefined;
      const merged = mergeProduct(menuProduct, existing, () => random.createUuid());
      if (merged.conflict) {
        throw new ActionError('notFound', `product ${existingId} changed: ${merged.conflict}`);
      }
      const categoryId = existing ? existing.categoryId : categoryIds.get(toNameKey(categoryName));
      return {product: {...merged.product, categoryId}, stockCounts: merged.stockCounts};
    });
    await dispatch(saveProducts(inputs));
  };
}

/**
 * Saves the new and changed products of `preview`, one commit per batch. `onProgress` is awaited
 * before each batch, so that the screen can draw. After a failure the earlier batches stay, and
 * importing the same preview again saves the rest.
 */
export function importMenu(
  preview: MenuPreview,
  onProgress?: (progress: ImportProgress) => void | Promise<void>,
): AppThunk<ImportSummary> {
  return async (dispatch, getState) => {
    requirePermission(getState(), 'canEditProducts');
    const {added, changed, errors, exceededLimit} = planImport(
      preview,
      selectImportCatalog(getState()),
    );
    if (exceededLimit) {
      const {code, count, limit} = exceededLimit;
      throw new ActionError(code, `expected a count of at most ${limit}, got ${count}`);
    }

    const planned = [...added, ...changed];
    const batchSize = Math.max(MIN_BATCH_SIZE, Math.ceil(planned.length / MAX_BATCH_COUNT));
    for (const [index, batch] of splitIntoChunks(planned, batchSize).entries()) {
      await onProgress?.({savedCount: index * batchSize, totalCount: planned.length});
      await dispatch(saveBatch(batch));
    }
    return {addedCount: added.length, changedCount: changed.length, skippedCount: errors.length};
  };
}
