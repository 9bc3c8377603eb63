import { TARGET } from '@/constants/metrics';

export const COLUMN = TARGET;
export const PLOT = 150;
/** Above the plot are the day's name and a bar's value; below it is the hour. */
export const BASELINE = PLOT + 42;
export const STRIP_HEIGHT = BASELINE + 30;
export const FRAME_TOP = 18;
