import { useState } from 'react';
import { Calculator } from '../../components/tools/Calculator';
import { CoinFlip } from '../../components/tools/CoinFlip';
import { DiceRoller } from '../../components/tools/DiceRoller';
import { Screen, SegmentedControl, TabHeader } from '../../components/ui';

const TOOLS = [
  { value: 'calculator', label: 'Calculator', component: Calculator },
  { value: 'coin', label: 'Coin flip', component: CoinFlip },
  { value: 'dice', label: 'Dice', component: DiceRoller },
];

export function ToolsScreen() {
  const [toolName, setToolName] = useState('calculator');
  const { component: Tool } = TOOLS.find(({ value }) => value === toolName);
  return (
    <Screen isTab header={<TabHeader title="Tools" />}>
      <SegmentedControl options={TOOLS} value={toolName} onChange={setToolName} />
      <Tool />
    </Screen>
  );
}
