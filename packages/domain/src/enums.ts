export const VISIBILITIES = ['private', 'friends', 'public'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export const LANGUAGES = ['en', 'ko'] as const;
export type Language = (typeof LANGUAGES)[number];

export const REPORT_REASONS = ['abuse', 'spam', 'personal_info', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const NOTIFICATION_KINDS = ['first_observation', 'comment', 'friend_request'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];
