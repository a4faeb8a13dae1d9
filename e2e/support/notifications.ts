import { expect } from '@playwright/test';
import { button } from './controls';

/** The latest notification that the app shows, above its screen. */
export const notification = (page) => page.getByRole('status', { name: 'Notification' });

/** Waits until the fake gateway has delivered a notification to this device and the app shows it. */
export const expectNotified = (page, text) => expect(notification(page)).toContainText(text);

export const tapNotification = (page) => button(notification(page), 'View the notification').click();
