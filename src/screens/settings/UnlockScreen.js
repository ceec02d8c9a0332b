import { useState } from 'react';
import { Sticker } from '../../components/stickers/Sticker';
import { STICKER_IDS } from '../../components/stickers/stickerArt';
import {
  Button,
  LeadCard,
  ListGroup,
  ListRow,
  Notice,
  Row,
  Screen,
  StackHeader,
  Text,
} from '../../components/ui';
import { useActions } from '../../hooks/useActions';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useAppState, useServices } from '../../hooks/useRuntime';
import { UNLOCK_REASONS } from '../../lib/unlockText';

const RESULT_NOTICES = {
  cancelled: { tone: 'neutral', title: 'Purchase cancelled', message: 'You haven’t been charged.' },
  free: {
    tone: 'neutral',
    title: 'Nothing to restore',
    message: 'This store account hasn’t bought the unlock.',
  },
  unreachable: {
    tone: 'yellow',
    icon: 'cloud-offline-outline',
    title: 'The store can’t be reached',
    message: 'Nothing has changed, and everything free still works.',
  },
};

function StickerShowcase() {
  const size = useIsNarrow() ? 76 : 100;
  return (
    <Row gap="xs" justify="center">
      {['party', 'royal', 'cool'].map((stickerId) => (
        <Sticker key={stickerId} stickerId={stickerId} size={size} />
      ))}
    </Row>
  );
}

export function UnlockScreen({ route, navigation }) {
  const actions = useActions();
  const { haptics } = useServices();
  const premium = useAppState((state) => state.premium);
  const [result, setResult] = useState(null);
  const isPending = result === 'pending';

  async function runBillingRequest(requestResult) {
    setResult('pending');
    const { value } = await requestResult();
    if (value === 'paid') haptics.playEffect('success');
    setResult(value);
  }

  const footer = premium ? (
    <Button label="Done" onPress={navigation.goBack} />
  ) : (
    <>
      {RESULT_NOTICES[result] && <Notice {...RESULT_NOTICES[result]} />}
      <Button
        label="Restore purchase"
        variant="plain"
        isCompact
        disabled={isPending}
        onPress={() => runBillingRequest(actions.restoreUnlock)}
      />
      <Button
        label={isPending ? 'Contacting the store…' : 'Unlock'}
        icon="sparkles"
        disabled={isPending}
        onPress={() => runBillingRequest(actions.purchaseUnlock)}
      />
    </>
  );
  return (
    <Screen header={<StackHeader title="Purrpace Plus" />} footer={footer}>
      <LeadCard gap="xs">
        <StickerShowcase />
        <Text role="heading" variant="title" isCentered>
          {premium ? 'It’s all yours' : 'Unlock the extras'}
        </Text>
        <Text color="foregroundSecondary" isCentered>
          {premium
            ? 'Thank you. The cat is very pleased.'
            : (UNLOCK_REASONS[route.params?.feature] ?? 'More room, more colour and more cat.')}
        </Text>
      </LeadCard>
      <ListGroup footnote="Pacing, reminders, alerts, webhooks and backups are always free.">
        <ListRow
          icon="infinite-outline"
          title="No caps"
          detail="As many co-pilots and presets as you like"
        />
        <ListRow
          icon="color-palette-outline"
          title="Four more themes"
          detail="Plum, Lagoon, Blossom and Tuxedo"
        />
        <ListRow
          icon="paw-outline"
          title={`${STICKER_IDS.length} cat stickers`}
          detail="For your notes and share cards"
        />
      </ListGroup>
    </Screen>
  );
}
