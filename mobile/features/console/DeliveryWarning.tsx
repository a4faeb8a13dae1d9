import { getDeliveryFailures } from '@belfry/core/delivery/staffApi';
import type { ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { useApi } from '@/hooks/useApi';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { defineStrings } from '@/services/i18n';

const deliveryStrings = defineStrings('delivery', {
  en: {
    mail_one: 'E-mail is not going out. {{count}} e-mail has been waiting since {{since}}.',
    mail_other: 'E-mail is not going out. {{count}} e-mails are waiting, the oldest since {{since}}.',
    mailOperator: 'Tell whoever runs the server: “Check SMTP_URL. The error is {{error}}.”',
    push_one: 'Notifications are not reaching phones. {{count}} has been waiting since {{since}}.',
    push_other: 'Notifications are not reaching phones. {{count}} are waiting, the oldest since {{since}}.',
    push_zero: 'The latest notification did not reach every phone ({{since}}).',
    pushOperator: 'Tell whoever runs the server: “Check the push relay. The error is {{error}}.”',
    retried: 'There is no need to send again.',
  },
  fr: {
    mail_one: 'Les e-mails ne partent plus. {{count}} e-mail attend depuis le {{since}}.',
    mail_other:
      'Les e-mails ne partent plus. {{count}} e-mails attendent, le plus ancien depuis le {{since}}.',
    mailOperator: 'Dites à la personne qui gère le serveur : « Vérifiez SMTP_URL. L’erreur est {{error}}. »',
    push_one: 'Les notifications n’arrivent plus sur les téléphones. {{count}} attend depuis le {{since}}.',
    push_other:
      'Les notifications n’arrivent plus sur les téléphones. {{count}} attendent, la plus ancienne depuis le {{since}}.',
    push_zero: 'La dernière notification n’a pas atteint tous les téléphones ({{since}}).',
    pushOperator:
      'Dites à la personne qui gère le serveur : « Vérifiez le relais push. L’erreur est {{error}}. »',
    retried: 'Inutile de refaire l’envoi.',
  },
});

/** Shows only while mail or push is failing. */
export function DeliveryWarning(): ReactNode {
  const t = useStrings(deliveryStrings);
  const formats = useFormats();
  const { data } = useApi(getDeliveryFailures, {}, { refetchInterval: 30_000 });
  const warnings = (['mail', 'push'] as const).flatMap((channel) => {
    if (!data?.[channel]) return [];
    const { waiting, since, error } = data[channel];
    const what = t(channel, { count: waiting, since: formats.dateTime(since) });
    return `${what} ${waiting > 0 ? t('retried') : ''}\n${t(`${channel}Operator`, { error })}`;
  });
  if (warnings.length === 0) return null;
  return (
    <ScrollView
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      style={styles.frame}
      contentContainerStyle={styles.warnings}
    >
      {warnings.map((text) => (
        <Banner key={text} tone="warning" text={text} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // With large text on a phone, the console below must stay usable.
  frame: { flexGrow: 0, maxHeight: '33%' },
  warnings: { padding: 8, gap: 8 },
});
