import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { TONE_ROLES } from '../../theme/palettes';
import { useColors } from '../../theme/ThemeProvider';

export function Icon({ name, size = 22, color = 'foreground' }) {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}

/** An icon, or `children`, on a tinted square. `tone` is a key of TONE_ROLES. */
export function IconTile({ name, tone = 'primary', size = 42, children }) {
  const { container, content } = TONE_ROLES[tone];
  const shape = {
    width: size,
    height: size,
    borderRadius: size * 0.32,
    backgroundColor: useColors()[container],
  };
  return (
    <View style={[styles.tile, shape]}>
      {children ?? <Icon name={name} size={size * 0.52} color={content} />}
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
