import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Loading } from '@/components/QueryState/Loading';
import { Sheet } from '@/components/Sheet';
import { useCode, type LazyCode } from '@/lib/helpers/lazy-code';

/** Code that is on the device arrives sooner than this, and nothing should flash meanwhile. */
const PATIENCE_MS = 400;

export interface WithCodeProps<Exports> {
  code: LazyCode<Exports>;
  children: (loaded: Exports) => ReactNode;
  /** Give it when the part is a sheet, so that the wait is shown in one too. */
  onClose?: () => void;
}

/** Draws a part whose code may not have arrived yet, and says so until it has. */
export function WithCode<Exports>({ code, children, onClose }: WithCodeProps<Exports>): ReactNode {
  const { loaded, failed } = useCode(code);
  return loaded ? children(loaded) : <Wait failed={failed} onRetry={code.load} onClose={onClose} />;
}

interface WaitProps {
  failed: boolean;
  onRetry: () => void;
  onClose?: () => void;
}

function Wait({ failed, onRetry, onClose }: WaitProps): ReactElement | null {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!slow && !failed) return null;

  const notice = failed ? (
    <Banner
      icon="wifi-off"
      message="This part of the app is not on this device yet. It opens once the server is in reach."
      action={{ label: 'Retry', onPress: onRetry }}
    />
  ) : (
    <Loading />
  );
  return onClose ? (
    <Sheet title={failed ? 'Not loaded' : 'Loading'} onClose={onClose}>
      {notice}
    </Sheet>
  ) : (
    notice
  );
}
