/** Android's launchers count the notifications themselves, and setting its badge to 0 would clear them all. */
export function setIconBadge(_count: number): void {}
