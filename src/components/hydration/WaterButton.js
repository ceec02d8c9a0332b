import { useActions } from '../../hooks/useActions';
import { useFormatter } from '../../hooks/useFormatter';
import { useRunningEventId } from '../../hooks/useRunningEventId';
import { Button } from '../ui';

export function WaterButton({ volumeMl, ...props }) {
  const actions = useActions();
  const eventId = useRunningEventId();
  const volumeText = useFormatter().formatVolume(volumeMl);
  return (
    <Button
      label={`+${volumeText}`}
      aria-label={`Log ${volumeText} of water`}
      variant="water"
      onPress={() =>
        actions.logEntry({ type: 'water', name: 'Water', emoji: '💧', volumeMl, eventId })
      }
      {...props}
    />
  );
}
