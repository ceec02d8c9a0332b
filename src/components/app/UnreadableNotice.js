import { formatCount } from '../../lib/text';
import { Notice } from '../ui';

export function UnreadableNotice({ count }) {
  if (count === 0) return null;
  return (
    <Notice
      tone="yellow"
      icon="warning-outline"
      title={`${formatCount(count, 'saved item')} can’t be opened`}
      message="Damaged data has been left as it is and isn’t included. Everything else works as usual."
    />
  );
}
