import { useState } from 'react';
import { UnreadableNotice } from '../../components/app/UnreadableNotice';
import { TransferFooter } from '../../components/settings/TransferFooter';
import { Button, IntroCard, ListGroup, ListRow, Screen, StackHeader } from '../../components/ui';
import { useRuntime } from '../../hooks/useRuntime';
import { formatCount } from '../../lib/text';
import { useTransfer } from './useTransfer';

export function ExportScreen() {
  const { actions } = useRuntime();
  const { runTransfer, ...transfer } = useTransfer();
  const [result, setResult] = useState(null);
  const exportData = () =>
    runTransfer(async (onProgress) => setResult(await actions.exportData(onProgress)));

  const footer = (
    <TransferFooter {...transfer} progressLabel="Packing your backup…">
      <Button label="Export" icon="share-outline" onPress={exportData} />
    </TransferFooter>
  );
  return (
    <Screen header={<StackHeader title="Export data" />} footer={footer}>
      {result ? (
        <IntroCard
          tone="green"
          mood="happy"
          title="Backup made"
          message={`${formatCount(result.eventCount, 'event')} and ${formatCount(result.entryCount, 'entry', 'entries')}. If you didn’t save or send it, export again.`}
        />
      ) : (
        <IntroCard
          title="Take it all with you"
          message="One ZIP file to keep somewhere safe, or to import on a new phone."
        />
      )}
      {result && <UnreadableNotice count={result.unreadableCount} />}
      <ListGroup
        title="In the file"
        footnote="The file has no password, so anyone you give it to can read it."
      >
        <ListRow
          icon="albums-outline"
          title="All your records"
          detail="History, co-pilots, presets, activities and settings"
        />
        <ListRow icon="images-outline" title="Your photos" />
        <ListRow icon="grid-outline" title="A spreadsheet" detail="Every entry, as entries.csv" />
      </ListGroup>
      <ListGroup title="Left out">
        <ListRow
          icon="key-outline"
          tone="neutral"
          title="Webhook URLs"
          detail="They work like passwords"
        />
        <ListRow
          icon="sparkles-outline"
          tone="neutral"
          title="The paid unlock"
          detail="Restore it from the store instead"
        />
      </ListGroup>
    </Screen>
  );
}
