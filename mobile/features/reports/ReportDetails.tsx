import { positionOf } from '@belfry/core/geo/distance';
import type { Report } from '@belfry/core/reports/api';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Inline } from '@/components/Layout';
import { hasMap, PinMap } from '@/components/map/PinMap';
import { PrivatePhoto } from '@/components/PrivatePhoto';
import { Text } from '@/components/Text';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { themedStyles } from '@/hooks/useTheme';
import { myReportsStrings } from './strings';

/** What was sent and what was replied, as both the resident and staff read it. */
export function ReportDetails({ report }: { report: Report }): ReactNode {
  const styles = useStyles();
  const t = useStrings(myReportsStrings);
  const formats = useFormats();
  const position = positionOf(report);
  return (
    <>
      <Card>
        <Text variant="caption" colour="muted">
          {formats.dateTime(report.createdAt, 'long')}
        </Text>
        <Text selectable>{report.text}</Text>
        {report.photoUrls.length > 0 && (
          <Inline wrap>
            {report.photoUrls.map((url, index) => (
              <PrivatePhoto key={url} url={url} name={t('photo', { number: index + 1 })} />
            ))}
          </Inline>
        )}
      </Card>
      {report.staffNote ? (
        <Card style={styles.reply}>
          <Text variant="caption" colour="neutral">
            {t('reply')}
          </Text>
          <Text selectable>{report.staffNote}</Text>
        </Card>
      ) : null}
      {position && hasMap() && (
        <PinMap
          fit
          height={180}
          label={t('map')}
          pins={[{ ...position, id: report.id, label: report.ref }]}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  reply: { backgroundColor: colours.actionTint, borderColor: colours.actionTint },
}));
