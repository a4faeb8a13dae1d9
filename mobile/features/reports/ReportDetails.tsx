import { positionOf } from '@belfry/core/geo/distance';
import type { Report } from '@belfry/core/reports/api';
import { useState, type ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Inline } from '@/components/Layout';
import { hasMap, PinMap } from '@/components/map/PinMap';
import { Picture } from '@/components/Picture';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius } from '@/constants/layout';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { themedStyles } from '@/hooks/useTheme';
import { myReportsStrings } from './strings';

function Photo({ url, label }: { url: string; label: string }): ReactNode {
  const styles = useStyles();
  const [enlarged, setEnlarged] = useState(false);
  return (
    <>
      <Touchable aria-label={label} onPress={() => setEnlarged(true)}>
        <Picture url={url} thumbnail confidential style={styles.thumbnail} />
      </Touchable>
      {enlarged && (
        <Sheet title={label} onClose={() => setEnlarged(false)}>
          <Picture url={url} alt={label} confidential contentFit="contain" style={styles.enlarged} />
        </Sheet>
      )}
    </>
  );
}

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
              <Photo key={url} url={url} label={t('photo', { number: index + 1 })} />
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
  thumbnail: { width: 96, height: 96, borderRadius: radius.small },
  enlarged: { width: '100%', aspectRatio: 1, borderRadius: radius.medium },
  reply: { backgroundColor: colours.actionTint, borderColor: colours.actionTint },
}));
