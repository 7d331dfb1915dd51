/** Only Android's widgets are drawn by the app's own code. */
export function registerWidgetTask(): void {}
