import { format } from 'date-fns/format';
import { useState, type CSSProperties, type ReactElement } from 'react';
import { TYPE_SCALE } from '@/constants/type-scale';
import { usePalette } from '@/hooks/use-palette';
import { fieldBox } from './field-box';
import { withPicked, type MomentFieldProps } from './moment-field';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The picker library draws nothing in a browser, which has pickers of its own. */
export function MomentField(props: MomentFieldProps): ReactElement {
  const { label, mode, value, onChange } = props;
  const palette = usePalette();
  // Half-typed text is not a time yet, and writing the value back would wipe it.
  const [typed, setTyped] = useState<string | null>(null);
  const style: CSSProperties = {
    ...fieldBox(palette),
    boxSizing: 'border-box',
    maxWidth: '100%',
    borderStyle: 'solid',
    color: palette.body,
    fontFamily: TYPE_SCALE.body.fontFamily,
    fontSize: TYPE_SCALE.body.fontSize,
  };
  return (
    <input
      aria-label={label}
      type={mode}
      value={typed ?? format(value, PATTERNS[mode])}
      onBlur={() => setTyped(null)}
      onChange={({ target }) => {
        setTyped(target.value);
        const picked = new Date(
          mode === 'date' ? `${target.value}T12:00` : `2000-01-01T${target.value}`,
        );
        // A cleared field is no time, so the last one stands.
        if (!Number.isNaN(picked.getTime())) onChange(withPicked(props, picked));
      }}
      style={style}
    />
  );
}
