import type { Context } from '../../context';
import type { Api } from '../../http/api';

export function sheetRoutes(_api: Api, _context: Context): void {}
