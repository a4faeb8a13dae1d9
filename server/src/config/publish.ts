import { invalidField, validate } from '@belfry/core/api/refusal';
import { applyEdits, type Edits, type Setup } from '@belfry/core/config/changes';
import { choicesFor, choicesOf, type FeatureChange } from '@belfry/core/config/choices';
import { defaultSettingOf, settingIn } from '@belfry/core/config/featureSetting';
import { isLinkKey } from '@belfry/core/config/links';
import { MOST_LINK_TILES } from '@belfry/core/config/staffApi';
import { z } from 'zod';
import { publishRevision, type Configuration, type Publisher, type Scope } from './revisions';

/** A change is judged by what it leads to: an end alone can still fall before the start in place. */
function requireSound({ features }: Setup, change: FeatureChange, index: number): void {
  const { key, removed } = change;
  if (removed && isLinkKey(key)) return;
  if (removed) {
    throw invalidField(`changes.${index}.removed`, {
      en: 'Only a link tile can be removed. Switch a feature off.',
      fr: 'Seule une tuile de lien peut être supprimée. Un service se désactive.',
    });
  }
  const setting = settingIn(features, key);
  const choices = setting ? choicesOf(setting) : { ...choicesOf(defaultSettingOf(key)), ...change };
  const field = `changes.${index}`;
  validate(z.object({ [field]: choicesFor(key) }), { [field]: choices });
}

function scopeOf({ changes, order, town }: Edits): Scope {
  if (!town) return 'features';
  return changes.length > 0 || order ? 'both' : 'town';
}

/** Publishes all of the edits as one revision, or none of them. */
export const publishEdits = (publisher: Publisher, edits: Edits, basedOn?: number): Promise<Configuration> =>
  publishRevision(publisher, { scope: scopeOf(edits), basedOn }, (latest) => {
    const next = applyEdits(latest, edits, publisher.now);
    edits.changes.forEach((change, index) => requireSound(next, change, index));
    if (next.features.filter(({ key }) => isLinkKey(key)).length > MOST_LINK_TILES) {
      throw invalidField('changes', {
        en: `Home holds at most ${MOST_LINK_TILES} link tiles. Remove one first.`,
        fr: `L’accueil accepte au plus ${MOST_LINK_TILES} tuiles de lien. Supprimez-en une d’abord.`,
      });
    }
    return next;
  });
