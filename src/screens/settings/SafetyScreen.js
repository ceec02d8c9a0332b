import { ListGroup, ListRow, Notice, Screen, StackHeader } from '../../components/ui';

export function SafetyScreen() {
  return (
    <Screen header={<StackHeader title="Safety and support" />}>
      <Notice
        tone="red"
        icon="medkit-outline"
        title="When to call an ambulance"
        message="If someone can’t be woken, breathes slowly or unevenly, has a fit, or turns cold, pale or blue, call your emergency number. Stay with them and lie them on their side."
      />
      <ListGroup title="Good to know">
        <ListRow
          icon="speedometer-outline"
          title="Green means on plan"
          detail="It doesn’t mean safe. Medicines, health and pregnancy all change what alcohol does."
        />
        <ListRow
          icon="car-outline"
          title="Drinking? Don’t drive"
          detail="No figure in this app can tell you that you’re fit to."
        />
        <ListRow
          icon="hourglass-outline"
          title="Only time clears alcohol"
          detail="Water, food and coffee don’t speed it up."
        />
      </ListGroup>
      <ListGroup title="If you’d like to talk">
        <ListRow
          icon="chatbubbles-outline"
          tone="green"
          title="You don’t need a crisis to ask"
          detail="If sticking to your plans feels hard, a doctor, pharmacist or your local alcohol helpline will listen in confidence."
        />
        <ListRow
          icon="hand-left-outline"
          tone="green"
          title="If you drink heavily most days"
          detail="Stopping suddenly can be dangerous. Talk to a doctor before a sober challenge, especially if you get shaky or sweaty without a drink."
        />
      </ListGroup>
    </Screen>
  );
}
