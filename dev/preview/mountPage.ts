import type {ReactNode} from 'react';
import {createRoot} from 'react-dom/client';

/** Replaces the loading page with `content`. */
export function mountPage(content: ReactNode): void {
  createRoot(document.getElementById('root')!).render(content);
  document.getElementById('loading')?.remove();
}
