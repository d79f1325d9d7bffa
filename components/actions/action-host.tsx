import type { ReactNode } from 'react';

export function ActionHost(): ReactNode {
  return null;
}
