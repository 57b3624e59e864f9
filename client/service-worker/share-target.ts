import { registerRoute } from 'workbox-routing';
import { describeBlob } from '@/lib/device/pickers/picked-file';
import { ShareInbox } from '@/lib/device/share-in/inbox';
import { indexedStorage } from '@/lib/device/storage/indexed-db';
import { keptFiles } from '@/lib/subjects/uploads/kept-files.web';

const inbox = new ShareInbox(indexedStorage, keptFiles, () => crypto.randomUUID());

async function keepShare(request: Request): Promise<void> {
  const form = await request.formData().catch(() => undefined);
  if (!form) return inbox.refuse('The shared file', 'It could not be read. Share it again');
  // A form with no file chosen still sends one part, without a name.
  const files = form.getAll('files').filter((part): part is File => part instanceof File && part.name !== '');
  return inbox.add(files.map(describeBlob));
}

/** The manifest's share target. It needs neither the server nor a session: the app uploads later. */
export function handleSharedFiles(): void {
  registerRoute(
    '/share-target',
    async ({ request }) => {
      await keepShare(request);
      return Response.redirect('/share', 303);
    },
    'POST',
  );
}
