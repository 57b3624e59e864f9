// Metro moves what two lazy chunks share into a common one. Sharing the whole entry makes that the entry's own chunk.
import './entry';

export * from './extras';
