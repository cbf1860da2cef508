import sharedLimits from '../../test-vectors/limits.json';
import * as limits from './limits';

test("the app's limits equal the server's", () => {
  expect({
    maxProductCount: limits.MAX_PRODUCT_COUNT,
    maxVariantCount: limits.MAX_VARIANT_COUNT,
    maxVariantsPerProduct: limits.MAX_VARIANTS_PER_PRODUCT,
    maxModifierGroupsPerProduct: limits.MAX_MODIFIER_GROUPS_PER_PRODUCT,
    maxOptionsPerModifierGroup: limits.MAX_OPTIONS_PER_MODIFIER_GROUP,
    maxModifiersPerLine: limits.MAX_MODIFIERS_PER_LINE,
    maxOpenOrderCount: limits.MAX_OPEN_ORDER_COUNT,
    maxLinesPerOrder: limits.MAX_LINES_PER_ORDER,
    maxTransactionsPerSale: limits.MAX_TRANSACTIONS_PER_SALE,
    maxUnitPrice: limits.MAX_UNIT_PRICE,
    maxAmount: limits.MAX_AMOUNT,
    maxQuantityThousandths: limits.MAX_QUANTITY_THOUSANDTHS,
    maxStockThousandths: limits.MAX_STOCK_THOUSANDTHS,
    maxDeltaThousandths: limits.MAX_DELTA_THOUSANDTHS,
    maxStoreNameLength: limits.MAX_STORE_NAME_LENGTH,
    maxNameLength: limits.MAX_NAME_LENGTH,
    maxNoteLength: limits.MAX_NOTE_LENGTH,
    maxPhotoByteCount: limits.MAX_PHOTO_BYTE_COUNT,
    maxFreeEmployeeCount: limits.MAX_FREE_EMPLOYEE_COUNT,
    maxFreeExportDayCount: limits.MAX_FREE_EXPORT_DAY_COUNT,
    maxRangeDayCount: limits.MAX_RANGE_DAY_COUNT,
    maxYear: limits.MAX_YEAR,
    minYear: limits.MIN_YEAR,
  }).toEqual(sharedLimits);
});
