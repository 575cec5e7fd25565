import { z } from 'zod';
import { labelTable } from './newer-values';

export const verticals = ['food', 'store', 'errand', 'cleaning', 'mealPrep', 'skincare'] as const;
export const vertical = z.enum(verticals);
export type Vertical = z.infer<typeof vertical>;

export const verticalList = z
  .array(vertical)
  .max(100, 'At most 100 entries')
  .overwrite((list) => [...new Set(list)]);

export const verticalLabels = labelTable<Vertical>({
  food: 'Food',
  store: 'Store',
  errand: 'Errand',
  cleaning: 'Cleaning',
  mealPrep: 'Meal prep',
  skincare: 'Skincare',
});

/** Services are carried out at the customer's address rather than delivered to it. */
export function isService(kind: Vertical): boolean {
  return kind === 'cleaning' || kind === 'mealPrep' || kind === 'skincare';
}

export function assigneeNoun(kind: Vertical): 'rider' | 'service pro' {
  return isService(kind) ? 'service pro' : 'rider';
}
