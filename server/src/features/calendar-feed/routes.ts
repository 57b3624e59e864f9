import type { Context } from '../../context';
import type { Api } from '../../http/api';

export function calendarFeedRoutes(_api: Api, _context: Context): void {}
