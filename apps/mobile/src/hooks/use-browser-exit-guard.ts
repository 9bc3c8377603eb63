/** Only a browser has ways out of a screen that the navigator does not see. */
export function useBrowserExitGuard(_isOn: boolean): void {}
