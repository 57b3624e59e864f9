import type { Context } from '../../context';
import type { Api } from '../../http/api';

export function showRoutes(_api: Api, _context: Context): void {}
