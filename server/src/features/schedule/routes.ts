import type { Context } from '../../context';
import type { Api } from '../../http/api';

export function scheduleRoutes(_api: Api, _context: Context): void {}
