import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CORNER, SPACE } from '@/constants/metrics';
import { themedStyles } from '@/hooks/use-palette';
import { ThemedText } from './ThemedText';
import { Touch } from './Touch';

interface Props<T> {
  label: string;
  options: readonly T[];
  value: NoInfer<T> | null;
  onChange(option: NoInfer<T>): void;
  textOf(option: NoInfer<T>): string;
  /** For a screen reader, where the text alone would not do. */
  nameOf?(option: NoInfer<T>): string;
  role?: 'radio' | 'tab';
  /** Share the row's width equally. */
  stretch?: boolean;
}

/** One choice among a few. */
export function Chips<T>(props: Props<T>): ReactElement {
  const {
    label,
    options,
    value,
    onChange,
    textOf,
    nameOf = textOf,
    role = 'radio',
    stretch,
  } = props;
  const styles = useStyles();
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.row}>
      {options.map((option) => (
        <Touch
          key={textOf(option)}
          role={role}
          label={nameOf(option)}
          isOn={option === value}
          onPress={() => onChange(option)}
          style={[styles.chip, stretch && styles.stretched, option === value && styles.chosen]}
        >
          <ThemedText variant="detailStrong" ink={option === value ? 'onTealTint' : 'body'}>
            {textOf(option)}
          </ThemedText>
        </Touch>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.small },
  chip: {
    alignItems: 'center',
    paddingHorizontal: SPACE.card,
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    backgroundColor: palette.card,
  },
  stretched: { flexGrow: 1 },
  // The thicker border marks the choice without colour.
  chosen: {
    borderWidth: 2,
    paddingHorizontal: SPACE.card - 1,
    borderColor: palette.teal,
    backgroundColor: palette.tealTint,
  },
}));
