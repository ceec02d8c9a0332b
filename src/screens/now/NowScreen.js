import { useRef } from 'react';
import { StartEventSheet } from '../../components/events/StartEventSheet';
import { ActiveEventView } from '../../components/now/ActiveEventView';
import { IdleView } from '../../components/now/IdleView';
import { isEventInactive } from '../../domain/events';
import { useActions } from '../../hooks/useActions';
import { useConfirm } from '../../hooks/useConfirm';
import { useAppState, useServices } from '../../hooks/useRuntime';

export function NowScreen() {
  const actions = useActions();
  const { clock } = useServices();
  const requestConfirmation = useConfirm();
  const record = useAppState((state) => state.activeRecord);
  const sheetRef = useRef(null);
  const openSheet = () => sheetRef.current.openSheet();

  async function replaceActiveEvent() {
    const prompt = {
      title: `Land “${record.event.title}” first?`,
      message: 'Only one event can run at a time.',
      confirmLabel: 'Land and start another',
    };
    if (!(await requestConfirmation(prompt))) return;
    const atLastActivity = isEventInactive({ ...record, now: clock.getNow() });
    if ((await actions.endEvent(record.event.id, { atLastActivity })).ok) openSheet();
  }

  return (
    <>
      {record ? (
        <ActiveEventView record={record} onStartEvent={replaceActiveEvent} />
      ) : (
        <IdleView onStartEvent={openSheet} />
      )}
      <StartEventSheet ref={sheetRef} />
    </>
  );
}
