export const Language = { Spanish: 'es', English: 'en', Valencian: 'ca' } as const;
export type Language = (typeof Language)[keyof typeof Language];

export const UserRole = { Member: 'member', Creator: 'creator', Reviewer: 'reviewer' } as const;
export type UserRole = (typeof UserRole)[keyof typeof UserRole];

export const PlanCategory = {
  Restaurant: 'restaurant',
  Event: 'event',
  Market: 'market',
  Beach: 'beach',
  Kids: 'kids',
  Activity: 'activity',
} as const;
export type PlanCategory = (typeof PlanCategory)[keyof typeof PlanCategory];
