import { GRADE_NAMES, groupUnranked, type TypeFinding } from '@allergy-forecast/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../Badge';
import { Panel, Spread } from '../Panel';
import { SectionLabel } from '../SectionLabel';
import { ThemedText } from '../ThemedText';

export function UnrankedPanel({ unranked }: { unranked: TypeFinding[] }): ReactElement {
  return (
    <>
      <SectionLabel>Not ranked yet</SectionLabel>
      <Panel>
        {groupUnranked(unranked).map(({ title, reason, grade }) => (
          <View key={title}>
            <Spread>
              <ThemedText variant="detailStrong">{title}</ThemedText>
              {grade && <Badge label={GRADE_NAMES[grade]} />}
            </Spread>
            <ThemedText variant="detail" ink="muted">
              {reason}
            </ThemedText>
          </View>
        ))}
      </Panel>
    </>
  );
}
