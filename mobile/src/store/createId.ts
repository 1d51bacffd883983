import { v4 as createRandomUuid } from 'uuid';

export function createId(): string {
  return createRandomUuid();
}
