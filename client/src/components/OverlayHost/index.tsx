import type { ReactElement } from 'react';
import { useOverlays } from '@/lib/helpers/overlays';
import { ConfirmDialog } from './ConfirmDialog';
import { ToastBar } from './ToastBar';

/**
 * Draws `askToConfirm` and `showToast`. The app mounts one, and each sheet its own: a sheet covers the
 * app's, and iOS presents a modal only from the topmost one.
 */
export function OverlayHost({ layer }: { layer?: string }): ReactElement | null {
  const { question, toast, layers, atFoot } = useOverlays();
  if (layers[layers.length - 1] !== layer) return null;
  return (
    <>
      {toast && <ToastBar key={toast.id} {...toast} atHead={layer !== undefined || atFoot > 0} />}
      {question && <ConfirmDialog {...question} />}
    </>
  );
}
