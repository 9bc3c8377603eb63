import { exportApp } from '../support/web-export';

export default function exportFirst() {
  if (!process.env.REUSE_EXPORT) exportApp('web');
}
