import { useNavigation } from '@react-navigation/native';
import { isBacEnabled } from '../../domain/bac';
import { useSettings } from '../../hooks/useRuntime';
import { ListGroup, ListRow } from '../ui';
import { BAC_DISCLAIMER, useBacPoints } from './useBacPoints';

function CurrentEstimate() {
  const navigation = useNavigation();
  const { percentText } = useBacPoints();
  return (
    <ListGroup>
      <ListRow
        icon="flask-outline"
        tone="neutral"
        title={`BAC ${percentText}`}
        detail={BAC_DISCLAIMER}
        onPress={() => navigation.navigate('Lab')}
      />
    </ListGroup>
  );
}

export function BacRow() {
  return isBacEnabled(useSettings()) ? <CurrentEstimate /> : null;
}
