import { useOverlays } from '@/lib/helpers/overlays';

/** react-native-web leaves a modal that another covers open to screen readers, and without its role. */
export function useCoveredProps(layer: string): object {
  const covered = useOverlays(
    ({ layers, question }) => question !== null || layers.slice(0, -1).includes(layer),
  );
  return { 'aria-hidden': covered };
}
