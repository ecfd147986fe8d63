import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '@/components/ui/Notice';
import { flushWrites } from '@/lib/storage/writeQueue';
import { useColors } from '@/lib/theme/hooks';

const RETRY_INTERVAL_MS = 5000;

/** Reports a failed write and retries it for as long as it is mounted. */
export function SaveFailureBanner(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  useEffect(() => {
    const timer = setInterval(flushWrites, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return (
    <View
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        backgroundColor: colors.failContainer,
      }}
    >
      <Notice
        tone="fail"
        icon={TriangleAlert}
        title="Changes not saved yet"
        message="Free up storage, and keep Cornerpost open."
        isAnnounced
      />
    </View>
  );
}
