import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TARGET } from '@/constants/metrics';
import { usePalette } from '@/hooks/use-palette';
import { withPicked, type MomentFieldProps } from './moment-field';

export function MomentField(props: MomentFieldProps): ReactElement {
  const { scheme, teal } = usePalette();
  return (
    <DateTimePicker
      accessibilityLabel={props.label}
      display="compact"
      mode={props.mode}
      value={new Date(props.value)}
      themeVariant={scheme}
      accentColor={teal}
      onValueChange={(_event, picked) => props.onChange(withPicked(props, picked))}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { minHeight: TARGET } });
