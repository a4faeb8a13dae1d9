import { asOf } from '@belfry/core/config/changes';
import { choicesFor, choicesOf, declaredOptions, timingOf } from '@belfry/core/config/choices';
import type { FeatureSetting } from '@belfry/core/config/featureSetting';
import { isLinkKey, writtenLink } from '@belfry/core/config/links';
import { says } from '@belfry/core/validation/fields';
import type { ReactNode } from 'react';
import { SwitchField } from '@/components/form/ChoiceFields';
import { NumberField } from '@/components/form/NumberField';
import { useStrings } from '@/hooks/useStrings';
import { useLanguage } from '@/store/languageStore';
import { useEditor } from '../draft/editor';
import { useLiveForm } from '../draft/useLiveForm';
import { Panel } from '../Panel';
import { StateFields } from './StateFields';
import { featureStrings } from './strings';
import { TileFields } from './TileFields';

const endPassed = says(
  { en: 'Pick a time that is still to come.', fr: 'Choisissez un moment à venir.' },
  'endsAt',
);

export function FeatureForm({ setting }: { setting: FeatureSetting }): ReactNode {
  const t = useStrings(featureStrings);
  const language = useLanguage();
  const { now, edit } = useEditor();
  const choices = choicesOf(asOf(setting, now));
  const { key, url, pauseLink } = choices;
  const options = declaredOptions(key);
  const form = useLiveForm(
    choicesFor(key).refine(({ endsAt }) => !endsAt || endsAt > now.toISOString(), endPassed),
    { ...choices, url: url && writtenLink(url), pauseLink: pauseLink && writtenLink(pauseLink) },
    (changed, all) => edit({ changes: [{ key, ...changed, ...(changed.state && timingOf(all)) }] }),
  );
  return (
    <>
      <Panel title={t('state')}>
        <StateFields form={form} featureKey={key} />
      </Panel>
      {options.length > 0 && (
        <Panel title={t('options')}>
          {options.map(([name, { type, label, hint }]) => {
            const OptionField = type === 'number' ? NumberField : SwitchField;
            return (
              <OptionField
                key={name}
                form={form}
                name={`options.${name}`}
                label={label[language]}
                hint={hint?.[language]}
              />
            );
          })}
        </Panel>
      )}
      <Panel title={t('tile')}>
        <TileFields form={form} isLink={isLinkKey(key)} />
      </Panel>
    </>
  );
}
