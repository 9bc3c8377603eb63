/** Only Android has a back key. */
export function useHardwareBack(_onBack: (() => void) | undefined): void {}
