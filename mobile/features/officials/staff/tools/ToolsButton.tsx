import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useSection } from '@/components/staff/section';
import { useStrings } from '@/hooks/useStrings';
import { inboxStrings } from '../inbox/strings';
import { toolStrings } from './strings';
import { tools } from './tools';

export function ToolsButton(): ReactNode {
  const t = useStrings(toolStrings);
  const title = useStrings(inboxStrings)('tools');
  const section = useSection();
  const [listing, setListing] = useState(false);

  function open(key: string): void {
    setListing(false);
    section.open(key);
  }

  return (
    <>
      <Button kind="secondary" icon="options-outline" label={title} onPress={() => setListing(true)} />
      {listing && (
        <Sheet title={title} onClose={() => setListing(false)}>
          {tools.map(({ key, icon }) => (
            <Row key={key} icon={icon} title={t(key)} subtitle={t(`${key}Hint`)} onPress={() => open(key)} />
          ))}
        </Sheet>
      )}
    </>
  );
}
