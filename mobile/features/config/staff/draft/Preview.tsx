import { toFeatureConfig } from '@belfry/core/config/api';
import { availabilityOf } from '@belfry/core/config/availability';
import type { Setup } from '@belfry/core/config/changes';
import { turnsAhead } from '@belfry/core/config/schedule';
import { mergeLayout, NO_LAYOUT, type HomeLayout } from '@belfry/core/home/layout';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BottomBar } from '@/components/BottomBar';
import { HomeContent } from '@/components/home/HomeContent';
import { HomeHeader } from '@/components/home/HomeHeader';
import { Stack } from '@/components/Layout';
import { PaletteProvider } from '@/components/Providers';
import { ScreenKind } from '@/components/ScreenHeader';
import { ScrollArea } from '@/components/ScrollArea';
import { Select } from '@/components/Select';
import { GUTTER } from '@/constants/layout';
import { ConfigContext, useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { themedStyles } from '@/hooks/useTheme';
import { FrameWidth } from '@/hooks/useWindow';
import { useLanguage } from '@/store/languageStore';
import { useEditor } from './editor';
import { draftStrings } from './strings';

export const PREVIEW_WIDTH = 324;
const BEZEL = 6;
/** Makes the frame hold as much as a usual phone. */
const SCALE = 0.8;

const layoutAt = (layout: HomeLayout, { features }: Setup, now: Date): HomeLayout =>
  mergeLayout(
    layout,
    features.map((setting) => ({ ...setting, availability: availabilityOf(setting, { now, role: null }) })),
  );

/** To look at only: neither a tap nor a keyboard reaches the controls inside. */
function Inert({ children }: { children: ReactNode }): ReactNode {
  return (
    <View aria-hidden style={useStyles().inert} {...{ inert: true }}>
      {children}
    </View>
  );
}

function Phone({ layout }: { layout: HomeLayout }): ReactNode {
  const styles = useStyles();
  const t = useStrings(draftStrings);
  return (
    <View role="region" aria-label={t('previewTitle')} style={styles.frame}>
      <View style={styles.screen}>
        <Inert>
          <HomeHeader />
        </Inert>
        <ScrollArea nestedScrollEnabled contentContainerStyle={styles.content}>
          <Inert>
            <HomeContent layout={layout} />
          </Inert>
        </ScrollArea>
        <Inert>
          <BottomBar active="index" onSelect={() => undefined} />
        </Inert>
      </View>
    </View>
  );
}

/** The real Home under the draft, for a resident who has today's app and never arranged it: now, or at a scheduled date. */
export function Preview(): ReactNode {
  const t = useStrings(draftStrings);
  const language = useLanguage();
  const formats = useFormats();
  const { published, edited, now: today } = useEditor();
  const [chosen, setChosen] = useState('');
  const turns = edited.features.flatMap(({ schedule }) => turnsAhead(schedule, today));
  const dates = [...new Set(turns.map((turn) => turn.at))].sort();
  const date = dates.includes(chosen) ? chosen : '';
  const now = date ? new Date(date) : today;
  const features = edited.features.map((setting) => toFeatureConfig(setting, now, language));
  const config = { revision: published.revision, town: edited.town, features };
  return (
    <Stack grow>
      {dates.length > 0 && (
        <Select
          label={t('previewWhen')}
          options={[
            { value: '', label: t('previewNow') },
            ...dates.map((value) => ({ value, label: formats.dateTime(value, 'long') })),
          ]}
          value={date}
          onChange={setChosen}
        />
      )}
      <ConfigContext value={{ config, now, asResident: true }}>
        <PaletteProvider colour={edited.town.colour}>
          <ScreenKind value="page">
            <FrameWidth value={(PREVIEW_WIDTH - 2 * BEZEL) / SCALE}>
              <Phone layout={layoutAt(layoutAt(NO_LAYOUT, published, today), edited, now)} />
            </FrameWidth>
          </ScreenKind>
        </PaletteProvider>
      </ConfigContext>
    </Stack>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: {
    flex: 1,
    width: '100%',
    maxWidth: PREVIEW_WIDTH,
    maxHeight: 690,
    alignSelf: 'center',
    overflow: 'hidden',
    borderWidth: BEZEL,
    borderRadius: 32,
    borderColor: colours.text,
    backgroundColor: colours.page,
  },
  screen: {
    position: 'absolute',
    width: `${100 / SCALE}%`,
    height: `${100 / SCALE}%`,
    transform: [{ scale: SCALE }],
    transformOrigin: 'top left',
  },
  content: { padding: GUTTER },
  inert: { pointerEvents: 'none' },
}));
