import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IS_SAMPLE } from '@/constants/build';
import { SPACE } from '@/constants/metrics';
import { Badge } from '../Badge';
import { Cluster } from '../Panel';
import { SquareButton } from '../SquareButton';
import { ThemedText } from '../ThemedText';

export interface PageHeaderProps {
  eyebrow: string;
  title: string;
  onBack?(): void;
  action?: ReactNode;
}

export function PageHeader({ eyebrow, title, onBack, action }: PageHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {onBack && <SquareButton label="Back" icon="back" onPress={onBack} />}
      <View style={styles.titles}>
        <ThemedText variant="eyebrow" ink="muted">
          {eyebrow}
        </ThemedText>
        <Cluster>
          <ThemedText variant="title">{title}</ThemedText>
          {IS_SAMPLE && <Badge label="Sample data" />}
        </Cluster>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.card,
    paddingBottom: SPACE.hair,
  },
  titles: { flex: 1 },
});
