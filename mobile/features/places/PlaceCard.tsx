import { listedValues } from '@belfry/core/attributes/describe';
import { distanceText, type WithDistance } from '@belfry/core/geo/nearest';
import type { Place } from '@belfry/core/places/api';
import type { ReactNode } from 'react';
import { AttributePills } from '@/components/attributes/AttributeValues';
import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardIcon } from '@/components/Icon';
import { Inline, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { TOUCH_TARGET } from '@/constants/layout';
import { useStrings } from '@/hooks/useStrings';
import { themedStyles } from '@/hooks/useTheme';
import { useLanguage } from '@/store/languageStore';
import { OpenStatus, type PlaceProps } from './OpenStatus';
import { iconOf } from './places.service';
import { placesStrings } from './strings';
import { usePlaceActions } from './usePlaceActions';

interface Props extends PlaceProps {
  place: WithDistance<Place>;
  onPress(): void;
}

export function PlaceCard({ place, manifest, clock, onPress }: Props): ReactNode {
  const styles = useStyles();
  const t = useStrings(placesStrings);
  const language = useLanguage();
  const [action] = usePlaceActions(place, manifest);
  const distance = place.metres !== null && distanceText(place.metres, language);
  const where = [distance, place.address].filter(Boolean).join(' · ');
  // What may be nowhere is chosen for what it does.
  const caption = (manifest.mayBeNowhere && place.description) || where;
  const hasPills = listedValues(manifest.attributes, place.attributes, language).length > 0;
  return (
    <Stack>
      <Card onPress={onPress}>
        <Inline gap={12} style={[styles.top, action && styles.besideAction]}>
          <CardIcon name={iconOf(place, manifest)} />
          <Stack gap={2} grow style={styles.texts}>
            <Text variant="strong">{place.name}</Text>
            <OpenStatus place={place} manifest={manifest} clock={clock} />
            {caption ? (
              <Text variant="caption" colour="muted" numberOfLines={3}>
                {caption}
              </Text>
            ) : null}
          </Stack>
        </Inline>
        {hasPills && (
          <Inline wrap gap={6}>
            <AttributePills attributes={manifest.attributes} values={place.attributes} />
          </Inline>
        )}
      </Card>
      {action && (
        <IconButton
          {...action}
          colour="action"
          label={t('actionFor', { action: action.label, name: place.name })}
          style={styles.action}
        />
      )}
    </Stack>
  );
}

const useStyles = themedStyles((colours) => ({
  top: { alignItems: 'flex-start', minHeight: TOUCH_TARGET },
  besideAction: { marginRight: TOUCH_TARGET + 8 },
  texts: { alignSelf: 'center' },
  // Over the card and not inside it, since a button cannot hold another.
  action: { position: 'absolute', top: 15, right: 15, borderWidth: 1, borderColor: colours.border },
}));
