import type { Dish, Menu } from '@belfry/core/canteen/api';
import { allergenName, courseNames } from '@belfry/core/canteen/menu';
import { capitalised } from '@belfry/core/text/capitalised';
import { daysBetween, type Day } from '@belfry/core/time/days';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { Inline, Stack } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Heading, Text } from '@/components/Text';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useTextScale } from '@/hooks/useWindow';
import { useLanguage } from '@/store/languageStore';
import { canteenStrings } from './strings';

function DishLine({ dish: { name, course, allergens } }: { dish: Dish }): ReactNode {
  const t = useStrings(canteenStrings);
  const language = useLanguage();
  const scale = useTextScale();
  return (
    <Inline wrap gap={0} style={styles.dish}>
      {course && (
        <Text variant="caption" colour="muted" style={{ width: 122 * scale }}>
          {courseNames[course][language]}
        </Text>
      )}
      <Stack gap={0} style={[styles.name, { flexBasis: 160 * scale }]}>
        <Text>{name}</Text>
        {allergens.length > 0 && (
          <Text variant="caption" colour="warning">
            {t('allergens', {
              list: allergens
                .map((allergen) => allergenName(allergen, language))
                .join(', ')
                .toLowerCase(),
            })}
          </Text>
        )}
      </Stack>
    </Inline>
  );
}

export function MenuCard({ menu, today }: { menu: Menu; today: Day }): ReactNode {
  const t = useStrings(canteenStrings);
  const formats = useFormats();
  const daysAway = daysBetween(today, menu.day);
  return (
    <Card selected={daysAway === 0}>
      <Inline wrap spread>
        <Heading>{capitalised(formats.day(menu.day, 'weekday'))}</Heading>
        {daysAway === 0 && <Pill tone="action" label={t('today')} />}
        {daysAway === 1 && <Pill label={t('tomorrow')} />}
      </Inline>
      {menu.dishes.map((dish, index) => (
        <DishLine key={index} dish={dish} />
      ))}
      <Fact icon="information-circle-outline" text={menu.note} />
    </Card>
  );
}

const styles = StyleSheet.create({ dish: { alignItems: 'baseline' }, name: { flexGrow: 1, flexShrink: 1 } });
