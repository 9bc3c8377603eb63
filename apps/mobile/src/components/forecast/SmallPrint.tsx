import { dotted } from '@allergy-forecast/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { ReadyForecast } from '@/hooks/use-forecast';
import { Cluster } from '../Panel';
import { TextLink, WebLink } from '../TextLink';
import { ThemedText } from '../ThemedText';

export function SmallPrint({ updated, offlineReason, credit }: ReadyForecast): ReactElement {
  return (
    <Cluster>
      <ThemedText variant="caption" ink="muted">
        {dotted(!offlineReason && `Updated ${updated}`, credit ? 'Modelled by' : 'Made-up figures')}
      </ThemedText>
      {credit && <WebLink {...credit} />}
      <TextLink label="Data sources" onPress={() => router.navigate('/about')} />
    </Cluster>
  );
}
