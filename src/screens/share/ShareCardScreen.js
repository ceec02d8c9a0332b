import { useRef, useState } from 'react';
import { LandedEventLoader } from '../../components/events/LandedEventLoader';
import { ShareCard } from '../../components/share/ShareCard';
import { StickerField } from '../../components/stickers/StickerField';
import { Button, ChipMultiSelect, Screen, StackHeader } from '../../components/ui';
import { useActions } from '../../hooks/useActions';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useFormatter } from '../../hooks/useFormatter';
import {
  getShareCardContent,
  listAvailableFields,
  SHARE_FIELD_OPTIONS,
} from '../../lib/shareCardContent';

function ShareCardEditor({ record }) {
  const actions = useActions();
  const runExclusive = useExclusiveTask();
  const availableFields = listAvailableFields(record.event);
  const [fields, setFields] = useState(availableFields);
  const [stickerId, setStickerId] = useState(null);
  const [isPhotoSettled, setIsPhotoSettled] = useState(false);
  const [layout, setLayout] = useState(null);
  const cardRef = useRef(null);
  const content = getShareCardContent(record, fields, useFormatter());
  // A capture taken before the photo is drawn would have a gap in its position.
  const canCapture = layout !== null && (!content.photoUri || isPhotoSettled);
  const options = SHARE_FIELD_OPTIONS.map((option) => ({
    ...option,
    isDisabled: !availableFields.includes(option.value),
  }));

  function changeFields(nextFields) {
    setFields(nextFields);
    if (!nextFields.includes('photo')) setIsPhotoSettled(false);
  }

  const footer = (
    <Button
      label="Share"
      icon="share-outline"
      disabled={!canCapture}
      onPress={() => runExclusive(() => actions.shareCard(cardRef.current, layout))}
    />
  );
  return (
    <Screen gap="lg" header={<StackHeader title="Share card" />} footer={footer}>
      <ShareCard
        ref={cardRef}
        content={content}
        stickerId={stickerId}
        onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
        onPhotoSettled={() => setIsPhotoSettled(true)}
      />
      <ChipMultiSelect
        label="Show on the card"
        hint={
          options.some(({ isDisabled }) => isDisabled)
            ? 'Edit the event to add what’s greyed out.'
            : null
        }
        options={options}
        value={fields}
        onChange={changeFields}
      />
      <StickerField value={stickerId} onChange={setStickerId} />
    </Screen>
  );
}

export function ShareCardScreen({ route }) {
  return (
    <LandedEventLoader eventId={route.params.eventId} title="Share card">
      {(record) => <ShareCardEditor record={record} />}
    </LandedEventLoader>
  );
}
