import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { useOverlays } from '@/lib/helpers/overlays';

/** The browser's Back, which is also Android's in the installed app, closes what is on top instead of its screen. */
export function useBrowserBack(layer: string, onDismiss: () => void): void {
  const navigation = useContext(NavigationContext);
  const topmost = useOverlays(({ layers }) => layers.at(-1) === layer);
  // As drawn, and so not one that the screen's own guard asks about this same Back.
  const question = useOverlays((overlays) => overlays.question);
  const dismissTopmost = useEffectEvent(() => {
    if (!topmost) return;
    if (question) question.answer(false);
    // Once this event is over, in case closing leaves the screen.
    else setTimeout(onDismiss);
  });

  useEffect(
    () =>
      navigation?.addListener('beforeRemove', (leaving) => {
        // A sheet that has done its job may leave the screen itself.
        if (!(window.event instanceof PopStateEvent)) return;
        leaving.preventDefault();
        dismissTopmost();
      }),
    [navigation],
  );
}
