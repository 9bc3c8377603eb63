import type { Place } from '@allergy-forecast/core';
import { useEffect, useState } from 'react';
import { citySearch, prepareCitySearch } from '@/services/places';

interface PlaceSearchState {
  text: string;
  setText(text: string): void;
  places: Place[];
  message: string | null;
}

type Result = Pick<PlaceSearchState, 'places' | 'message'>;

const NOTHING: Result = { places: [], message: null };
const NO_MATCH =
  'No place matches. The list has towns of 5,000 people or more in Europe and the USA, in Latin letters.';

export function usePlaceSearch(): PlaceSearchState {
  const [text, setText] = useState('');
  const [result, setResult] = useState(NOTHING);
  const isBlank = text.trim() === '';

  useEffect(() => {
    // A failure shows with the first search, which tries again.
    prepareCitySearch().catch(() => {});
  }, []);

  useEffect(() => {
    if (isBlank) return undefined;
    let isCurrent = true;
    const show = (next: Result): void => {
      if (isCurrent) setResult(next);
    };
    citySearch.find(text).then(
      (places) => show({ places, message: places.length > 0 ? null : NO_MATCH }),
      () => show({ places: [], message: 'The list of places did not load. Type again to retry.' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [text, isBlank]);

  return { text, setText, ...(isBlank ? NOTHING : result) };
}
