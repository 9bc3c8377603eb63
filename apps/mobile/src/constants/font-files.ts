import { FontDisplay, type FontSource } from 'expo-font';

const shownEarly = (uri: number): FontSource => ({ uri, display: FontDisplay.SWAP });

export const ICON_FONT: number = require('../../assets/fonts/Icons.ttf');

export const FONT_FILES: Record<string, FontSource> = {
  'Inter-Regular': shownEarly(require('../../assets/fonts/Inter-Regular.ttf')),
  'Inter-SemiBold': shownEarly(require('../../assets/fonts/Inter-SemiBold.ttf')),
  'SourceSerif4-SemiBold': shownEarly(require('../../assets/fonts/SourceSerif4-SemiBold.ttf')),
  Icons: ICON_FONT,
};
