import { requestsManifest, type RequestsKey } from '@belfry/core/requests/features';
import { getRequest, listRequests, requestFilters } from '@belfry/core/requests/staffApi';
import type { ReactNode } from 'react';
import { Fact } from '@/components/Fact';
import { ImportExport } from '@/components/staff/imports/ImportExport';
import { Inbox } from '@/components/staff/Inbox';
import { useSection } from '@/components/staff/section';
import { SectionTabs } from '@/components/staff/SectionTabs';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useLanguage } from '@/store/languageStore';
import { RequestPill, RequestSummary } from '../RequestSummary';
import { DecisionForm } from './DecisionForm';
import { OFFERS, OffersEditor } from './OffersEditor';
import { requestsStaffStrings } from './strings';

export function RequestsSection(): ReactNode {
  const t = useStrings(requestsStaffStrings);
  const formats = useFormats();
  const { key, path } = useSection();
  const feature = key as RequestsKey;
  const offers = requestsManifest(feature).texts.offers[useLanguage()];
  const kind = path[0] === OFFERS ? OFFERS : undefined;
  const toolbar = (
    <>
      <SectionTabs
        tabs={[
          { value: '', label: t('requests') },
          { value: OFFERS, label: offers },
        ]}
      />
      <ImportExport feature={feature} kind={kind} only="export" />
    </>
  );
  if (kind) return <OffersEditor feature={feature} toolbar={toolbar} />;
  return (
    <Inbox
      list={listRequests}
      find={getRequest}
      scope={{ feature }}
      toolbar={toolbar}
      filters={requestFilters.map((value) => ({
        value,
        label: t(`filter.${value}`),
        empty: t(`empty.${value}`),
      }))}
      emptyHint={t('emptyHint', { offers })}
      row={({ name, offer, startsAt, status }) => ({
        title: name ?? t('erased'),
        subtitle: [offer.name, formats.dateTime(startsAt, 'long')],
        trailing: <RequestPill status={status} />,
      })}
      header={({ name, ref, createdAt, status }) => ({
        title: name ?? t('erased'),
        subtitle: `${ref} · ${formats.dateTime(createdAt)}`,
        actions: <RequestPill status={status} />,
      })}
      detail={(request) => (
        <>
          <RequestSummary request={request}>
            <Fact icon="mail-outline" text={request.email} />
            <Fact icon="call-outline" text={request.phone} />
          </RequestSummary>
          <DecisionForm key={request.status} asked={request} />
        </>
      )}
    />
  );
}
