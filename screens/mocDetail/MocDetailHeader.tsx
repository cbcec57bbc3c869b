import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { IconButton } from '@/components/primitives/IconButton';
import { useTheme } from '@/components/theme';
import { useOpenMocRoute } from '@/hooks/useOpenMocRoute';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import type { MocDetail } from '@/redux/api/generated/studshelfApi';

interface MocDetailHeaderProps {
  moc: MocDetail;
  isOverPhoto: boolean;
  onOpenMenu: () => void;
}

/** Floats over the photo, and turns solid once the photo has scrolled away. */
export function MocDetailHeader({ moc, isOverPhoto, onOpenMenu }: MocDetailHeaderProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { shareSheet, crashReporter } = useServices();
  const { user } = useSession();
  const { id, title, shareUrl, builder } = moc;
  const openMocRoute = useOpenMocRoute(id);

  const buttons = (
    <>
      {shareUrl !== null && (
        <IconButton
          variant="header"
          icon="share-outline"
          label="Share"
          onPress={() =>
            shareSheet.shareLink({ url: shareUrl, title }).catch(crashReporter.reportError)
          }
        />
      )}
      {user?.id === builder.id ? (
        <IconButton
          variant="header"
          icon="create-outline"
          label="Edit"
          onPress={() => openMocRoute('editor')}
        />
      ) : (
        <IconButton variant="header" icon="ellipsis-horizontal" label="More" onPress={onOpenMenu} />
      )}
    </>
  );

  return (
    <View style={styles.overlay}>
      {/* Keeps the light status bar readable over a pale photo. */}
      <LinearGradient
        colors={[colors.scrim, colors.transparent]}
        style={[styles.overlay, styles.shade, { height: insets.top * 1.5 }]}
      />
      <ScreenHeader
        isTransparent={isOverPhoto}
        title={isOverPhoto ? undefined : title}
        trailing={buttons}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  shade: { zIndex: 0 },
});
