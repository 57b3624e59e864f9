export function handleNotificationClicks(): void {}
