/** Accounts that `npm run dev` creates in the Auth emulator. */
export const TEST_LOGINS: { email: string; password: string; hasPlus: boolean }[] = [
  { email: 'free@example.com', password: 'tsumoru-free', hasPlus: false },
  { email: 'plus@example.com', password: 'tsumoru-plus', hasPlus: true },
];
