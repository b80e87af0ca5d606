/** The key prefix of each resource's queries, so that a write can invalidate what it affects. */
export const QUERY_KEYS = {
  account: ['account'],
  billingPackages: ['billingPackages'],
  chat: ['chat'],
  checkIns: ['checkIns'],
  coachMemory: ['coachMemory'],
  dailyLogs: ['dailyLogs'],
  entitlement: ['entitlement'],
  foods: ['foods'],
  intake: ['intake'],
  notificationPermission: ['notificationPermission'],
  plan: ['plan'],
  planHistory: ['planHistory'],
  questionnaire: ['questionnaire'],
  starterQuestions: ['starterQuestions'],
  supplements: ['supplements'],
  trends: ['trends'],
} as const;
