import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TARGET } from '@/constants/metrics';
import { LogButton } from '../diary/LogButton';

/** It is the only part of Today that needs Paper, so it follows the score by a frame. */
export function LateLogButton(): ReactElement {
  const [hasPainted, setPainted] = useState(false);
  useEffect(() => {
    // The first callback runs before the score's frame is painted, the second after it.
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => setPainted(true));
    });
    return () => cancelAnimationFrame(frame);
  }, []);
  return <View style={styles.room}>{hasPainted && <LogButton />}</View>;
}

// The pill's height with its border, so that nothing moves when it arrives.
const styles = StyleSheet.create({ room: { minHeight: TARGET + 2 } });
