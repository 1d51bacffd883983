import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const MAX_VISIBLE_COUNT = 2;
const DURATION_MS = 3400;
const DURATION_WITH_ACTION_MS = 7000;

interface ToastOptions {
  message: string;
  detail?: string;
  kind?: 'success' | 'info' | 'error' | 'celebration';
  action?: { label: string; onPress: () => void };
}

export interface Toast extends ToastOptions {
  id: number;
}

export const useToastList = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

let nextToastId = 0;

export function hideToast(toastId: number): void {
  useToastList.setState(({ toasts }) => ({ toasts: toasts.filter(({ id }) => id !== toastId) }));
}

/** A plain confirmation or notice, which has served its purpose once the student moves on. */
function isReplaceable({ kind = 'success', action }: Toast): boolean {
  return (kind === 'success' || kind === 'info') && !action;
}

/** For screens whose controls a toast from the previous screen would cover. */
export function useHideEarlierToasts(): void {
  useEffect(() => {
    useToastList.setState(({ toasts }) => ({
      toasts: toasts.filter((toast) => !isReplaceable(toast)),
    }));
  }, []);
}

export function showToast(options: ToastOptions): void {
  const toast = { ...options, id: nextToastId++ };
  useToastList.setState(({ toasts }) => {
    const others = toasts.filter(
      (other) => !isReplaceable(other) && other.message !== toast.message,
    );
    return { toasts: [...others, toast].slice(-MAX_VISIBLE_COUNT) };
  });
  AccessibilityInfo.announceForAccessibility(toast.message);
  setTimeout(() => hideToast(toast.id), toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
}
