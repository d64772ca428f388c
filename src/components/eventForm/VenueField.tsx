import History from 'lucide-react-native/icons/history';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useEvents } from '@/hooks/useEvents';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { EventFormValues } from '@/lib/event/EventFormValues';
import { collectVenues, selectMapUrl, suggestVenues, type Venue } from '@/lib/event/suggestVenues';
import { SPACING } from '@/theme/tokens';

import { Tag } from '../ui/Tag';
import { FormTextField } from './textFields';

const CHANGE_OPTIONS = { shouldDirty: true, shouldTouch: true, shouldValidate: true };

function VenueSuggestions({ venues }: { venues: Venue[] }): ReactNode {
  const { t } = useLocalizer();
  const { control, setValue } = useFormContext<EventFormValues>();
  const [name, mapUrl] = useWatch({ control, name: ['venueName', 'venueMapUrl'] });

  const selectVenue = (venue: Venue): void => {
    setValue('venueName', venue.name, CHANGE_OPTIONS);
    setValue('venueMapUrl', selectMapUrl(venue, mapUrl, venues), CHANGE_OPTIONS);
  };

  return (
    <View style={styles.suggestions}>
      {suggestVenues(venues, { name, mapUrl }).map((venue) => (
        <Tag
          key={venue.name}
          text={venue.name}
          icon={History}
          accessibilityLabel={t('form.useVenue', { name: venue.name })}
          onPress={() => selectVenue(venue)}
        />
      ))}
    </View>
  );
}

export function VenueField(): ReactNode {
  const { t } = useLocalizer();
  const events = useEvents();

  return (
    <View>
      <FormTextField
        name="venueName"
        label={t('form.venueName')}
        placeholder={t('form.venuePlaceholder')}
        icon={MapPin}
        returnKeyType="done"
      />
      <VenueSuggestions venues={collectVenues(events)} />
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
