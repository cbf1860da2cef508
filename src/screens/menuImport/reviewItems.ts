import type {ImportPlan, PlannedProduct} from '../../models/menuImport/plan';
import type {ImportProblem} from '../../models/menuImport/types';

/** What needs the owner's attention comes first. */
export const REVIEW_GROUPS = ['errors', 'warnings', 'changed', 'added', 'unchanged'] as const;

export type ReviewGroup = (typeof REVIEW_GROUPS)[number];

export type ReviewItem = {key: string; group: ReviewGroup} & (
  | {type: 'heading'; count: number}
  | {type: 'product'; planned: PlannedProduct; isFirst: boolean; isLast: boolean}
  | {type: 'problem'; problem: ImportProblem; isFirst: boolean; isLast: boolean}
);

/** Flattens the non-empty `groups` of `plan` for a virtualized list. */
export function listReviewItems(plan: ImportPlan, groups: readonly ReviewGroup[]): ReviewItem[] {
  return groups.flatMap(group => {
    const entries: (PlannedProduct | ImportProblem)[] = plan[group];
    const rows = entries.map((entry, index): ReviewItem => {
      const row = {
        key: `${group}-${index}`,
        group,
        isFirst: index === 0,
        isLast: index === entries.length - 1,
      };
      return 'code' in entry
        ? {...row, type: 'problem', problem: entry}
        : {...row, type: 'product', planned: entry};
    });
    return rows.length === 0
      ? []
      : [{key: group, group, type: 'heading' as const, count: rows.length}, ...rows];
  });
}
