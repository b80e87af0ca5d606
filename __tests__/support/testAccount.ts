export const TEST_SESSION = {
  accountId: 'first-account',
  token: 'first-token',
};

export const TEST_ACCOUNT = {
  id: TEST_SESSION.accountId,
  email: 'member@example.com',
  timezone: 'UTC',
  createdAt: '2027-01-04T09:00:00Z',
  consentAt: '2027-01-04T09:00:00Z',
  hasIntake: true,
};
