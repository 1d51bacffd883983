import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

export function renderRoot(content: ReactNode): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('index.html has no element with id "root"');
  createRoot(container).render(content);
}
