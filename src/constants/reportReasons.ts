/** A report's `reason` is one of these keys, which each reader's app translates, or free text. */
export const PRESET_REPORT_REASONS = ['spam', 'offensive', 'offTopic'] as const;
