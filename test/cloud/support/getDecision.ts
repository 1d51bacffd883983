/** Resolves to `allowed` or `denied`. Any other failure rejects. */
export async function getDecision(request) {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return 'denied';
  }
}
