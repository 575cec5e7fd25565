import { hash, randomBytes } from 'node:crypto';

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

export function digestOf(content: string | Buffer): string {
  return hash('sha256', content, 'base64url');
}
