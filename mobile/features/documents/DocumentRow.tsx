import type { TownDocument } from '@belfry/core/documents/api';
import type { Shelf } from '@belfry/core/documents/manifest';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Picture } from '@/components/Picture';
import { Row } from '@/components/Row';
import { radius } from '@/constants/layout';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useIsCramped } from '@/hooks/useWindow';
import { useLanguage } from '@/store/languageStore';
import { openDocument } from './documents.service';
import { documentsStrings } from './strings';

interface Props {
  document: TownDocument;
  shelf: Shelf;
  featured: boolean;
}

export function DocumentRow({ document, shelf: { datedBy, kinds }, featured }: Props): ReactNode {
  const { title, kind, reference, fileUrl, link, coverUrl, lastDay } = document;
  const t = useStrings(documentsStrings);
  const formats = useFormats();
  const language = useLanguage();
  const [opening, setOpening] = useState(false);
  const day = formats.day(document.day);
  const dates = {
    meeting: null,
    issue: day,
    display: lastDay
      ? t('displayedUntil', { day, lastDay: formats.day(lastDay) })
      : t('displayedFrom', { day }),
  };
  const form = fileUrl ? t(opening ? 'opening' : 'pdf') : t(link ? 'link' : 'atTownHall');
  // Large text needs the whole width.
  const illustrated = !useIsCramped();
  const icon = !fileUrl && link ? 'open-outline' : 'document-text-outline';

  function open(): void {
    if (opening) return;
    setOpening(true);
    void openDocument(document).finally(() => setOpening(false));
  }

  return (
    <Row
      icon={illustrated ? icon : undefined}
      leading={
        illustrated && coverUrl ? (
          <Picture url={coverUrl} alt="" thumbnail style={[styles.cover, featured && styles.featured]} />
        ) : undefined
      }
      title={title}
      subtitle={[
        dates[datedBy],
        [kind && kinds?.[kind]?.[language], reference, form].filter(Boolean).join(' · '),
      ]}
      onPress={fileUrl || link ? open : undefined}
    />
  );
}

const styles = StyleSheet.create({
  cover: { width: 56, height: 78, borderRadius: radius.tiny },
  featured: { width: 96, height: 134 },
});
