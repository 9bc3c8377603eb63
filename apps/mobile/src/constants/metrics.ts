export const SPACE = { hair: 2, tight: 4, small: 8, gap: 10, card: 14, gutter: 20 } as const;
export const CORNER = { badge: 6, control: 8, card: 16, pill: 22 } as const;

/** The smallest size of anything that can be tapped. */
export const TARGET = 44;
export const ICON_TILE = 36;
export const COLUMN_WIDTH = 480;
