import assert from 'node:assert/strict';
import type {Action, Line, PushRow, Sale, StockMovement} from '../../src/models/types';

export interface ModelSale {
  sale: Sale;
  isVoided: boolean;
  /** The lines that this sale took from stock: those that no standing sale had paid. */
  stockLines: Line[];
  repaidAmount: number;
}

/**
 * What one store must hold, folded from the rows that the server accepted. It shares no logic with
 * the app or the server, and applies each row once however often it was delivered.
 */
export class StoreModel {
  readonly rowIds = new Set<string>();
  readonly sales = new Map<string, ModelSale>();
  readonly stockLevels = new Map<string, number>();
  private readonly paidLineIds = new Set<string>();

  applyRow({id, action}: PushRow): void {
    if (!this.rowIds.has(id)) {
      this.rowIds.add(id);
      this.applyAction(action);
    }
  }

  private applyAction(action: Action): void {
    action.saveProduct?.movements.forEach(movement => this.applyMovement(movement));
    if (action.adjustStock) {
      this.applyMovement(action.adjustStock);
    }
    if (action.completeSale) {
      this.applySale(action.completeSale.sale);
    }
    if (action.voidSale) {
      this.applyVoid(this.getSale(action.voidSale.saleId));
    }
    if (action.recordRepayment) {
      this.getSale(action.recordRepayment.receivableId).repaidAmount +=
        action.recordRepayment.amount;
    }
  }

  private getSale(saleId: string): ModelSale {
    const modelSale = this.sales.get(saleId);
    assert(modelSale, `the server accepted a row for the unknown sale ${saleId}`);
    return modelSale;
  }

  private applySale(sale: Sale): void {
    assert(!this.sales.has(sale.id), `sale ${sale.id} was queued twice, under different row ids`);
    const stockLines = sale.lines.filter(line => !this.paidLineIds.has(line.id));
    stockLines.forEach(line => this.paidLineIds.add(line.id));
    this.sales.set(sale.id, {sale, isVoided: false, stockLines, repaidAmount: 0});
    this.moveLines(stockLines, -1);
  }

  private applyVoid(modelSale: ModelSale): void {
    if (!modelSale.isVoided) {
      modelSale.isVoided = true;
      modelSale.stockLines.forEach(line => this.paidLineIds.delete(line.id));
      this.moveLines(modelSale.stockLines, 1);
    }
  }

  private moveLines(lines: Line[], sign: number): void {
    for (const {stockSource, productId, variantId, quantityThousandths} of lines) {
      const stockId = stockSource && {product: productId, variant: variantId}[stockSource];
      if (stockId) {
        this.moveStock(stockId, sign * quantityThousandths);
      }
    }
  }

  private applyMovement({productId, variantId, deltaThousandths}: StockMovement): void {
    this.moveStock(variantId ?? productId, deltaThousandths);
  }

  private moveStock(stockId: string, deltaThousandths: number): void {
    this.stockLevels.set(stockId, (this.stockLevels.get(stockId) ?? 0) + deltaThousandths);
  }
}
