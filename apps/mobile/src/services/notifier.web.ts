import type { Notifier } from './notifier.types';

const nothing = async (): Promise<void> => {};

/** A closed page cannot notify without a push server, and there is none. */
export const notifier: Notifier = {
  permission: async () => 'unsupported',
  askPermission: async () => 'unsupported',
  pendingIds: async () => [],
  schedule: nothing,
  cancel: nothing,
  clear: nothing,
  listen: () => () => {},
};
