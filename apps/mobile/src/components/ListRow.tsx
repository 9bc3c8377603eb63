import { withCommas, type Status } from '@allergy-forecast/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icon-names';
import { SPACE } from '@/constants/metrics';
import { Glyph, GlyphTile } from './Glyph';
import { Spread } from './Panel';
import { ThemedText } from './ThemedText';
import { Touch } from './Touch';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  status?: Status;
  /** Tells a screen reader what a press does, where the title does not. */
  actionLabel?: string;
  onPress(): void;
}

export function ListRow({
  icon,
  title,
  detail,
  status,
  actionLabel,
  onPress,
}: Props): ReactElement {
  const label = withCommas(title, status?.label, detail, actionLabel);
  return (
    <Touch label={label} onPress={onPress} style={rowStyles.row}>
      <GlyphTile name={icon} />
      <View style={rowStyles.words}>
        <Spread>
          <ThemedText variant="strong">{title}</ThemedText>
          {status && (
            <ThemedText variant="strong" ink={status.tone}>
              {status.label}
            </ThemedText>
          )}
        </Spread>
        {detail && (
          <ThemedText variant="detail" ink="muted">
            {detail}
          </ThemedText>
        )}
      </View>
      <View style={status && rowStyles.besideTitle}>
        <Glyph name="forward" />
      </View>
    </Touch>
  );
}

export const rowStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap, paddingVertical: SPACE.gap },
  words: { flex: 1 },
  besideTitle: { alignSelf: 'flex-start' },
});
