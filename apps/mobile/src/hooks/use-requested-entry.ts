import type { DiaryEntry } from '@allergy-forecast/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

/** The entry that the route names; undefined when it names none, which means a new one. */
export function useRequestedEntry(entries: DiaryEntry[]): DiaryEntry | undefined | 'unknown' {
  const { id } = useLocalSearchParams();
  const found = entries.find((entry) => entry.id === id);
  // An entry that was just deleted stays on screen while its editor closes.
  const [lastFound, setLastFound] = useState(found);
  if (found && found !== lastFound) setLastFound(found);
  if (id === undefined) return undefined;
  return found ?? (lastFound?.id === id ? lastFound : 'unknown');
}
