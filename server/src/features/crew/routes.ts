import type { Context } from '../../context';
import type { Api } from '../../http/api';

export function crewRoutes(_api: Api, _context: Context): void {}
