import type { Context } from '../../context';
import type { Api } from '../../http/api';

export function talkbackRoutes(_api: Api, _context: Context): void {}
