import type { ReactElement } from 'react';
import { LostPanel } from '@/components/frame/LostPanel';
import { Page } from '@/components/frame/Page';

export default function UnknownRoute(): ReactElement {
  return (
    <Page eyebrow="Allergy Forecast" title="Not found">
      <LostPanel title="There is no such screen" text="The link may be old or mistyped." />
    </Page>
  );
}
