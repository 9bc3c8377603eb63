import { create } from 'zustand';

const SHOWN_FOR = 3000;

export const useToastStore = create<{ message: string | null }>(() => ({ message: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

export function showToast(message: string): void {
  clearTimeout(timer);
  useToastStore.setState({ message });
  timer = setTimeout(() => useToastStore.setState({ message: null }), SHOWN_FOR);
}
