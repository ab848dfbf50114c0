import type { PhotoDto, PlanPinDto } from '@/store/api/api.generated';

interface Change<Type extends string, Value> {
  type: Type;
  label: string;
  before: Value;
  after: Value;
}

/** A short, formatted value. Null stands for a value that is absent. */
export interface ValueChange extends Change<'value', string | null> {
  /** The dates or weekdays that the change applies to. */
  dayLabels?: string[];
}

export type TextChange = Change<'text', string>;
export type PositionChange = Change<'position', PlanPinDto>;
export type PhotosChange = Change<'photos', PhotoDto[]>;

export type PlanChange = ValueChange | TextChange | PositionChange | PhotosChange;

export const CHANGE_SIDES = ['before', 'after'] as const;
export type ChangeSide = (typeof CHANGE_SIDES)[number];
