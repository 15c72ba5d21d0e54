import { isNameAllowed } from '../../../src/domain/publicNames/publicNames';
import { createRefusal } from '../runtime/refusal';

export function assertNameAllowed(name: string): void {
  if (!isNameAllowed(name)) throw createRefusal('name_not_allowed', 'name matches the name filter');
}
