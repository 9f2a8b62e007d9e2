import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Settings } from './services.ts';

/** A keyed hash. The purpose keeps a value made for one use from being accepted for another. */
export function keyedHash({ secret }: Settings, purpose: string, value: string): string {
  return createHmac('sha256', secret).update(`${purpose}\0${value}`).digest('base64url');
}

export function isSameSecret(first: string, second: string): boolean {
  const [left, right] = [Buffer.from(first), Buffer.from(second)];
  return left.length === right.length && timingSafeEqual(left, right);
}
