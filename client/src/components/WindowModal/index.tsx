import { createContext, useContext, type ReactElement } from 'react';
import { Modal, type ModalProps } from 'react-native';
import { useModalTurn } from '@/lib/helpers/modal-turns';

const Depth = createContext(0);

/** The app's one use of the platform's modal: over the system bars too, whichever way the device is held. */
export function WindowModal({ children, ...props }: ModalProps): ReactElement | null {
  const depth = useContext(Depth);
  if (!useModalTurn(depth)) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      {...props}
    >
      <Depth value={depth + 1}>{children}</Depth>
    </Modal>
  );
}
