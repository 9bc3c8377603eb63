/** The app's icons, and their names in Material Design Icons. Run `npm run assets` after a change. */
export const ICON_SOURCES = {
  today: 'white-balance-sunny',
  outlook: 'calendar-text-outline',
  diary: 'notebook-outline',
  settings: 'cog-outline',
  birch: 'tree-outline',
  grass: 'grass',
  ragweed: 'flower-pollen-outline',
  mugwort: 'sprout-outline',
  alder: 'leaf',
  olive: 'fruit-grapes-outline',
  air: 'weather-windy',
  refresh: 'refresh',
  back: 'arrow-left',
  forward: 'chevron-right',
  add: 'plus',
  waiting: 'timer-sand',
  warning: 'alert-circle-outline',
  offline: 'cloud-off-outline',
  place: 'map-marker-outline',
  noPlace: 'map-marker-off-outline',
  insights: 'chart-timeline-variant',
  notification: 'bell-outline',
  about: 'information-outline',
  lost: 'compass-off-outline',
} as const;

export type IconName = keyof typeof ICON_SOURCES;
