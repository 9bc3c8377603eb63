/** Only a browser tab can be closed or reloaded under an open form. */
export function useUnloadWarning(_isOn: boolean): void {}
