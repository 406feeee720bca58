import type { Appointment } from './calendar';

const instant = (date: Date): string => date.toISOString().replace(/[-:]|\.\d+/g, '');
const text = (value: string): string => value.replace(/[\\;,]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');
/** A line may weigh 75 bytes, and a character four. */
const folded = (line: string): string => line.replace(/(?:[ -~]{1,4}|.){1,18}/gu, '$&\r\n ').slice(0, -1);

/** A browser hands over an iCalendar file, which any calendar opens. */
export function addToCalendar({
  id,
  title,
  location,
  notes,
  startDate,
  endDate,
}: Appointment): Promise<void> {
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Mon Boucher//FR',
    'BEGIN:VEVENT',
    `UID:${id}`,
    `DTSTAMP:${instant(new Date())}`,
    `DTSTART:${instant(startDate)}`,
    `DTEND:${instant(endDate)}`,
    `SUMMARY:${text(title)}`,
    `LOCATION:${text(location)}`,
    `DESCRIPTION:${text(notes)}`,
    'END:VEVENT',
    'END:VCALENDAR',
  ];
  const href = `data:text/calendar;charset=utf-8,${encodeURIComponent(lines.map(folded).join(''))}`;
  Object.assign(document.createElement('a'), { href, download: `${title}.ics` }).click();
  return Promise.resolve();
}
