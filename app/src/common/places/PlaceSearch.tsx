import type { Place } from '@butcher/core/contract/places';
import { placesText } from '@butcher/core/locales/common/places';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { operationQuery } from '../../api/hooks';
import { useText } from '../../device/language';
import { Ruled, Stack } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import { SearchField } from '../../ui/SearchField';
import { Failure } from '../../ui/states';

interface PlaceSearchProps {
  label: string;
  onChoose: (place: Place) => void;
  /** Called when a search that finds nothing is submitted. */
  onUnknown?: (typed: string) => void;
  autoFocus?: boolean;
}

/** A field for a town or a postcode, with suggestions under it. */
export function PlaceSearch({ label, onChoose, onUnknown, autoFocus }: PlaceSearchProps): ReactNode {
  const say = useText(placesText);
  const [typed, setTyped] = useState('');
  const query = typed.trim();
  const { data, error, refetch } = useQuery({
    ...operationQuery('find_places', { query }),
    enabled: query !== '',
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const places = query ? data?.places : undefined;

  function choose(place: Place): void {
    setTyped('');
    onChoose(place);
  }

  /** Where several places fit as well, the choice stays with the person. */
  async function submit(): Promise<void> {
    const answer = await refetch({ cancelRefetch: false });
    if (!answer.isSuccess || answer.isPlaceholderData) return;
    const exact = answer.data.places.filter(({ isExact }) => isExact);
    const [best, rival] = exact.length > 0 ? exact : answer.data.places;
    if (!best) onUnknown?.(query);
    else if (!rival) choose(best);
  }

  return (
    <Stack gap="s">
      <SearchField
        label={label}
        hideLabel={false}
        placeholder={say.example}
        autoFocus={autoFocus}
        autoComplete="off"
        value={typed}
        error={places?.length === 0 ? say.nothingFound : undefined}
        onChangeText={setTyped}
        onSubmitEditing={query ? () => void submit() : undefined}
      />
      <Failure error={error} />
      {places && places.length > 0 && (
        <Stack role="group" aria-label={say.suggestions} gap="xs">
          <Ruled>
            {places.map((place) => (
              <LinkRow
                key={[place.name, place.postcode].join()}
                glyph={MapPin}
                label={place.name}
                detail={place.postcode ?? undefined}
                onPress={() => choose(place)}
              />
            ))}
          </Ruled>
        </Stack>
      )}
    </Stack>
  );
}
