export { deviceStorage as shareRecords } from '@/lib/storage/device';
