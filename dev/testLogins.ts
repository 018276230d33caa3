export interface TestLogin {
  name: string;
  email: string;
}

/** The accounts that the server's dev entry seeds. */
export const TEST_LOGINS: TestLogin[] = [
  { name: 'Maya', email: 'maya@example.com' },
  { name: 'Noa', email: 'noa@example.com' },
  { name: 'Kenji', email: 'kenji@example.com' },
  { name: 'Lucía', email: 'lucia@example.com' },
  { name: 'Empty account', email: 'new@example.com' },
];
