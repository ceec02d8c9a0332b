import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useRuntime';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { radii } from '../../theme/tokens';
import { Icon } from '../ui';

/** A stored photo, or a placeholder if its file is missing. `onSettled` follows either outcome. */
export function Photo({ fileName, label, width, height, contentFit = 'cover', onSettled, style }) {
  const styles = useStyles();
  const { photoStore } = useServices();
  const [missingFileName, setMissingFileName] = useState(null);
  const isMissing = missingFileName === fileName;

  function handleError() {
    setMissingFileName(fileName);
    onSettled?.();
  }

  return (
    <View style={[styles.frame, { width, height }, style]}>
      {isMissing ? (
        <View accessible role="img" aria-label={`${label}, missing from this phone`}>
          <Icon name="image-outline" size={28} color="foregroundTertiary" />
        </View>
      ) : (
        <Image
          source={{ uri: photoStore.getPhotoUri(fileName) }}
          accessible
          accessibilityLabel={label}
          contentFit={contentFit}
          cachePolicy="memory"
          onDisplay={onSettled}
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.cardInset,
  },
}));
