import { hash, randomBytes } from 'node:crypto';

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

export function digestOf(text: string): string {
  return hash('sha256', text, 'base64url');
}
