import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { usePalette } from '@/hooks/use-palette';
import { fieldBox } from './field-box';
import { withPicked, type MomentFieldProps } from './moment-field';
import { ThemedText } from './ThemedText';
import { Touch } from './Touch';

export function MomentField(props: MomentFieldProps): ReactElement {
  const palette = usePalette();
  const text = format(props.value, props.mode === 'date' ? 'd MMM yyyy' : 'HH:mm');
  // The picker's component form opens again on every render, so it is opened by call.
  const open = (): void =>
    DateTimePickerAndroid.open({
      mode: props.mode,
      value: new Date(props.value),
      is24Hour: true,
      onValueChange: (_event, picked) => props.onChange(withPicked(props, picked)),
    });
  return (
    <Touch label={`${props.label}, ${text}`} onPress={open} style={fieldBox(palette)}>
      <ThemedText>{text}</ThemedText>
    </Touch>
  );
}
