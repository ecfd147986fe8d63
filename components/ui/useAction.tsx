import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';

import { DocumentError } from '@/lib/pdf/documentError';

import { Notice } from './Notice';

export type Failure = { title: string; message: string };

type ActionState<Name> = {
  pendingName?: Name;
  failure?: Failure;
  runAction: (name: Name, action: () => Promise<void>) => Promise<void>;
};

/** Tracks the latest action. A rejection gives `failures[name]`, with a DocumentError's own message. */
export function useAction<Name extends string>(failures: Record<Name, Failure>): ActionState<Name> {
  const [state, setState] = useState<Omit<ActionState<Name>, 'runAction'>>({});
  const runAction = async (name: Name, action: () => Promise<void>): Promise<void> => {
    setState({ pendingName: name });
    try {
      await action();
      setState({});
    } catch (error) {
      const { message } = error instanceof DocumentError ? error : failures[name];
      setState({ failure: { ...failures[name], message } });
    }
  };
  return { ...state, runAction };
}

export function FailureNotice({ failure }: { failure?: Failure }): ReactElement | null {
  return failure ? <Notice {...failure} tone="fail" icon={TriangleAlert} isAnnounced /> : null;
}
