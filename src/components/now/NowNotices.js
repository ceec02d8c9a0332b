import { useAppState } from '../../hooks/useRuntime';
import { UnreadableNotice } from '../app/UnreadableNotice';
import { UndeliveredAlerts } from '../webhooks/UndeliveredAlerts';

export function NowNotices() {
  const unreadableCount = useAppState((state) => state.unreadableKeys.length);
  return (
    <>
      <UndeliveredAlerts />
      <UnreadableNotice count={unreadableCount} />
    </>
  );
}
