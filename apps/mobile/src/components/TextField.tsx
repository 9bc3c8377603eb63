import type { ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { SPACE } from '@/constants/metrics';
import { TYPE_SCALE } from '@/constants/type-scale';
import { themedStyles, usePalette } from '@/hooks/use-palette';
import { fieldBox } from './field-box';
import { ThemedText } from './ThemedText';

export function TextField({ label, ...props }: TextInputProps & { label: string }): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.field}>
      <ThemedText variant="detailStrong">{label}</ThemedText>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.muted}
        selectionColor={palette.teal}
        style={[styles.box, props.multiline && styles.tall]}
        {...props}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { gap: SPACE.tight },
  box: { ...TYPE_SCALE.body, ...fieldBox(palette), color: palette.body },
  tall: { minHeight: 76, maxHeight: 140, textAlignVertical: 'top' },
}));
