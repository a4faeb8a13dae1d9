import { defineStrings } from './i18n';
import { showDone, showProblem } from './toast';

const shareStrings = defineStrings('shareLink', {
  en: { copied: 'Link copied', copyByHand: 'To share this page, copy its address from the address bar.' },
  fr: {
    copied: 'Lien copié',
    copyByHand: 'Pour partager cette page, copiez son adresse dans la barre d’adresse.',
  },
});

/** A browser without a share sheet copies the link. */
export async function shareLink(title: string, url: string): Promise<void> {
  const t = shareStrings();
  // Closing the sheet rejects too.
  if (navigator.canShare?.({ url })) return navigator.share({ title, url }).catch(() => undefined);
  try {
    await navigator.clipboard.writeText(url);
    showDone(t('copied'));
  } catch {
    showProblem(t('copyByHand'));
  }
}
