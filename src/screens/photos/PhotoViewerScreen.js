import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Photo } from '../../components/photos/Photo';
import { ScreenFrame, StackHeader } from '../../components/ui';
import { PALETTES } from '../../theme/palettes';
import { PaletteContext } from '../../theme/ThemeProvider';

export function PhotoViewerScreen({ route }) {
  const { fileName, title } = route.params;
  const marginBottom = useSafeAreaInsets().bottom;
  return (
    <PaletteContext value={PALETTES.tuxedo.dark}>
      <StatusBar style="light" />
      <ScreenFrame>
        <StackHeader title={title} />
        <Photo
          fileName={fileName}
          label={title}
          contentFit="contain"
          style={[styles.photo, { marginBottom }]}
        />
      </ScreenFrame>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, borderRadius: 0, backgroundColor: 'transparent' },
});
