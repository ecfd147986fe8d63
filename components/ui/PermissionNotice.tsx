import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { useServices } from '@/lib/services/context';

import { Notice } from './Notice';
import { TextLink } from './TextLink';

type Props = { title: string; message: string; canAskAgain: boolean };

/** Explains a denied permission, with a way to the system settings after a permanent denial. */
export function PermissionNotice({ title, message, canAskAgain }: Props): ReactElement {
  const { openSettings } = useServices();
  return (
    <Notice tone="check" icon={Lock} title={title} message={message} isAnnounced>
      {!canAskAgain && <TextLink label="Open Settings" onPress={openSettings} isExternal />}
    </Notice>
  );
}
