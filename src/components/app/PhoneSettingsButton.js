import { useActions } from '../../hooks/useActions';
import { Button } from '../ui';

export function PhoneSettingsButton() {
  const { openAppSettings } = useActions();
  return (
    <Button label="Open phone settings" variant="outlined" isCompact onPress={openAppSettings} />
  );
}
