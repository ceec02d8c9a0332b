import { useState } from 'react';
import { UnreadableNotice } from '../../components/app/UnreadableNotice';
import { TransferFooter } from '../../components/settings/TransferFooter';
import {
  Button,
  Divider,
  EmptyState,
  Figures,
  Grid,
  IntroCard,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  StackHeader,
} from '../../components/ui';
import { getCalendarDate } from '../../domain/dates';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppState, useRuntime } from '../../hooks/useRuntime';
import { formatCount, formatDate } from '../../lib/text';
import { useTransfer } from './useTransfer';

function BackupContents({ backup: { data, photos, missingPhotoCount } }) {
  const { formatNumber } = useFormatter();
  const lists = {
    events: data.events,
    entries: data.entries,
    photos,
    'co-pilots': data.coPilots,
    presets: data.presets,
    webhooks: data.webhooks,
    challenges: data.challenges,
    badges: data.achievements,
  };
  return (
    <>
      <IntroCard
        mood="happy"
        title="Ready to import"
        message={`Exported on ${formatDate(getCalendarDate(data.exportedAt), 'd MMMM yyyy')}.`}
      >
        <Divider />
        <Grid
          items={Object.entries(lists)}
          columnCount={3}
          renderItem={([label, items]) => (
            <Figures figures={[{ label, value: formatNumber(items.length) }]} />
          )}
        />
      </IntroCard>
      {missingPhotoCount > 0 && (
        <Notice
          tone="yellow"
          icon="image-outline"
          title={`${formatCount(missingPhotoCount, 'photo')} not in this file`}
          message="Import the full ZIP later to add them."
        />
      )}
    </>
  );
}

export function ImportScreen({ navigation }) {
  const { actions } = useRuntime();
  const { runTransfer, ...transfer } = useTransfer();
  const needsUrls = useAppState((state) => state.webhooks.some(({ url }) => url === null));
  const [backup, setBackup] = useState(null);
  const [result, setResult] = useState(null);
  const pickBackup = () =>
    runTransfer(async (onProgress) => {
      setBackup(null);
      setBackup(await actions.pickBackup(onProgress));
    });
  const importBackup = () =>
    runTransfer(async (onProgress) => setResult(await actions.importBackup(backup, onProgress)));
  const header = <StackHeader title="Import data" />;

  if (result) {
    return (
      <Screen header={header} footer={<Button label="Done" onPress={navigation.goBack} />}>
        <EmptyState mood="happy" title="Import complete" message="Your history is back on board." />
        <UnreadableNotice count={result.skippedCount} />
        {needsUrls && (
          <Notice
            tone="yellow"
            icon="key-outline"
            title="Your webhooks need their URLs"
            message="They send nothing until you enter them again."
          >
            <Button
              label="Open webhooks"
              variant="outlined"
              isCompact
              onPress={() => navigation.navigate('Webhooks')}
            />
          </Notice>
        )}
      </Screen>
    );
  }

  const footer = (
    <TransferFooter {...transfer} progressLabel={backup ? 'Importing…' : 'Checking the file…'}>
      {backup && (
        <Button label="Choose another file" variant="plain" isCompact onPress={pickBackup} />
      )}
      {backup ? (
        <Button label="Import" icon="download-outline" onPress={importBackup} />
      ) : (
        <Button label="Choose a file" icon="folder-open-outline" onPress={pickBackup} />
      )}
    </TransferFooter>
  );
  return (
    <Screen header={header} footer={footer}>
      {backup ? (
        <BackupContents backup={backup} />
      ) : (
        <IntroCard
          title="Bring your history back"
          message="Choose a Purrpace ZIP, or the data.json from inside it. You’ll see what it holds first."
        />
      )}
      <ListGroup title="How it works">
        <ListRow
          icon="shield-checkmark-outline"
          tone="green"
          title="Nothing is removed"
          detail="The backup is added to what’s already here"
        />
        <ListRow
          icon="time-outline"
          tone="neutral"
          title="The newer version wins"
          detail="Importing the same file twice adds nothing"
        />
      </ListGroup>
    </Screen>
  );
}
