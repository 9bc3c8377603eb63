import { openSettings } from 'expo-linking';

export const openSystemSettings: (() => Promise<void>) | null = () => openSettings();
