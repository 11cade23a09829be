import { create } from 'zustand';

import { getErrorMessage } from './errors';

export interface Toast {
  message: string;
  /** Defaults to 'success'. */
  tone?: 'success' | 'warning' | 'danger';
  action?: { label: string; onPress(): void };
}

export const useToastStore = create<{ toast?: Toast }>(() => ({}));

/** Shows toast in place of the current one. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error), tone: 'danger' });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: undefined });
}
