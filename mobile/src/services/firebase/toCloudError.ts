import { CloudError, type CloudErrorCode } from '../cloud';

const ERROR_CODES: Record<string, CloudErrorCode> = {
  'auth/network-request-failed': 'unreachable',
  'auth/timeout': 'unreachable',
  'auth/invalid-credential': 'invalidCredentials',
  'auth/wrong-password': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/email-already-in-use': 'emailInUse',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyRequests',
  'auth/user-disabled': 'refused',
  'auth/user-token-expired': 'refused',
  // The Functions SDK reports a failed network request as `internal`.
  'functions/internal': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/deadline-exceeded': 'unreachable',
  'functions/unauthenticated': 'refused',
  'functions/permission-denied': 'refused',
  // Firestore codes have no prefix. Lite reports a failed network request as `unknown`.
  unknown: 'unreachable',
  unavailable: 'unreachable',
  'permission-denied': 'refused',
};

export function toCloudError(error: unknown): CloudError {
  if (error instanceof CloudError) return error;
  const firebaseCode = error instanceof Error && 'code' in error ? String(error.code) : '';
  return new CloudError(ERROR_CODES[firebaseCode] ?? 'unknown', error);
}
