import {
  Button,
  Cat,
  Column,
  IconButton,
  ListGroup,
  ListRow,
  Row,
  Screen,
  StackHeader,
} from '../../components/ui';
import { BUILT_IN_CO_PILOTS } from '../../domain/coPilots';
import { useFormatter } from '../../hooks/useFormatter';
import { useFreeLimit } from '../../hooks/useFreeLimit';
import { useAppState, useSettings } from '../../hooks/useRuntime';
import { describePaceInBeers, describePlan } from '../../lib/coPilotText';

function CoPilotRow({ coPilot, onPress, onDuplicate }) {
  const formatter = useFormatter();
  const { unitStandard } = useSettings();
  return (
    <Row gap="xs">
      <Column isFlexible>
        <ListRow
          leading={<Cat mood={coPilot.builtIn ? 'attentive' : 'happy'} size={44} />}
          title={coPilot.name}
          detail={`${describePlan(coPilot, formatter)}\n${describePaceInBeers(coPilot, unitStandard)}`}
          trailing={false}
          onPress={onPress}
        />
      </Column>
      <IconButton
        icon="copy-outline"
        label={`Duplicate ${coPilot.name}`}
        color="foregroundSecondary"
        onPress={onDuplicate}
      />
    </Row>
  );
}

export function CoPilotsScreen({ navigation }) {
  const coPilots = useAppState((state) => state.coPilots);
  const { usageText, openEditor } = useFreeLimit('coPilots', 'CoPilotEditor');

  function renderRow(coPilot) {
    const duplicateCoPilot = () => openEditor({ coPilot, isCopy: true });
    return (
      <CoPilotRow
        key={coPilot.id}
        coPilot={coPilot}
        onDuplicate={duplicateCoPilot}
        onPress={
          coPilot.builtIn
            ? duplicateCoPilot
            : () => navigation.navigate('CoPilotEditor', { coPilot })
        }
      />
    );
  }

  return (
    <Screen
      header={<StackHeader title="Co-pilots" />}
      footer={<Button label="New co-pilot" icon="add" onPress={openEditor} />}
    >
      <ListGroup title="Yours" detail={usageText}>
        {coPilots.length === 0 && (
          <ListRow
            leading={<Cat mood="asleep" size={44} />}
            title="None of your own yet"
            detail="Make one with your pace, words and pictures."
          />
        )}
        {coPilots.map(renderRow)}
      </ListGroup>
      <ListGroup title="Ready-made" footnote="Tap one to make a copy that you can change.">
        {BUILT_IN_CO_PILOTS.map(renderRow)}
      </ListGroup>
    </Screen>
  );
}
