// The newer API reaches the same form only through a calendar, which takes the right to read them all.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

export interface Appointment {
  id: string;
  title: string;
  location: string;
  notes: string;
  startDate: Date;
  endDate: Date;
}

/** Opens the system's own form, filled in, for the person to save. */
export async function addToCalendar({
  title,
  location,
  notes,
  startDate,
  endDate,
}: Appointment): Promise<void> {
  if (Platform.OS === 'ios' && parseInt(Platform.Version) < 17) await requestCalendarPermissionsAsync();
  await createEventInCalendarAsync({ title, location, notes, startDate, endDate });
}
