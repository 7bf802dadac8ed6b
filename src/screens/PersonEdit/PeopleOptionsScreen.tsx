import type { ReactNode } from 'react';

export function PeopleOptionsScreen(): ReactNode {
  return null;
}
