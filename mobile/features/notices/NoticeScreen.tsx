import { kindOf, type NoticeFeature } from '@belfry/core/notices/kinds';
import { periodText, type ShownNotice } from '@belfry/core/notices/phases';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AttributeFacts } from '@/components/attributes/AttributeValues';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { ListedItemScreen } from '@/components/ListedItemScreen';
import { Picture } from '@/components/Picture';
import { Heading, Text } from '@/components/Text';
import { radius } from '@/constants/layout';
import { useStrings } from '@/hooks/useStrings';
import { useToday } from '@/hooks/useToday';
import { openLink } from '@/services/links';
import { useLanguage } from '@/store/languageStore';
import { useNotices } from './notices.service';
import { NoticesMap } from './NoticesMap';
import { noticeStrings } from './strings';

function Details({ feature, notice }: { feature: NoticeFeature; notice: ShownNotice }): ReactNode {
  const t = useStrings(noticeStrings);
  const kind = kindOf(feature);
  const period = periodText(notice, kind, useToday(), useLanguage());
  const { title, photoUrl, body, link, email } = notice;
  return (
    <>
      <Heading variant="title">{title}</Heading>
      {photoUrl ? <Picture url={photoUrl} alt={title} contentFit="contain" style={styles.photo} /> : null}
      <Card>
        <Fact icon="calendar-outline" text={period} />
        <Fact icon="location-outline" text={notice.place} />
        <AttributeFacts attributes={kind.attributes} values={notice.attributes} />
      </Card>
      {body ? <Text selectable>{body}</Text> : null}
      <NoticesMap feature={feature} notices={[notice]} />
      {link ? <Button icon="open-outline" label={t('openLink')} onPress={() => openLink(link)} /> : null}
      {email ? (
        <Button
          kind={link ? 'secondary' : 'primary'}
          icon="mail-outline"
          label={t('write', { email })}
          onPress={() => openLink(`mailto:${email}`)}
        />
      ) : null}
    </>
  );
}

export function NoticeScreen({ feature, id }: { feature: NoticeFeature; id: string }): ReactNode {
  const t = useStrings(noticeStrings);
  return (
    <ListedItemScreen feature={feature} list={useNotices(feature)} id={id} gone={t('gone')}>
      {(notice) => <Details feature={feature} notice={notice} />}
    </ListedItemScreen>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.medium },
});
