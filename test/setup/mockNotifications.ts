/** A mock of expo-notifications whose permission is granted and which has nothing scheduled. */
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const AndroidImportance = { NONE: 2, HIGH: 6 };

export const getNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const getPermissionsAsync = jest.fn(async () => ({ granted: true, canAskAgain: true }));
export const getAllScheduledNotificationsAsync = jest.fn(async () => []);
export const scheduleNotificationAsync = jest.fn();
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn(() => getLastNotificationResponse.mockReturnValue(null));
export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove: jest.fn() }));
