import { printAsync } from 'expo-print';
import { withSystemSheet } from '@/lib/helpers/modal-turns';

/** iOS reports a closed print dialog as this error. */
const CANCELLED = 'ERR_PRINT_INCOMPLETE';

/** Opens the system's print dialog, which also saves or shares a PDF. */
export async function printPage(html: string): Promise<void> {
  try {
    await withSystemSheet(() => printAsync({ html }));
  } catch (error) {
    if ((error as { code?: string }).code !== CANCELLED) throw error;
  }
}
