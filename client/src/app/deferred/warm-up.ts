import { messageInput } from '@crew/core/talkback/schemas';
import { BottomSheetView } from '@gorhom/bottom-sheet';
import { tokenize } from 'linkifyjs';
import { GestureDetector } from 'react-native-gesture-handler';
import { createAnimatedComponent } from 'react-native-reanimated';

const GAP_MS = 200;

/** A first use of each library that is slow to set up. */
const FIRST_USES = [
  (): unknown => createAnimatedComponent,
  (): unknown => GestureDetector,
  (): unknown => messageInput.safeParse({}),
  (): unknown => tokenize(''),
  (): unknown => BottomSheetView,
];

/** In a browser a module runs at its first use. This spares a tap that wait, one library at a time. */
export function warmUp([use, ...rest]: typeof FIRST_USES = FIRST_USES): void {
  if (!use) return;
  setTimeout(() => {
    use();
    warmUp(rest);
  }, GAP_MS);
}
