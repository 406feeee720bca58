const TIME = /^(\d{1,2}?)\s*(?:[h:.,]|heures?)?\s*([0-5]\d)?$/i;

/** HH:MM from "9", "9h", "9h30", "9 h 30", "9:30", "09.30" or "930". Null for "9.5", which reads two ways. */
export function parseTime(typed: string): string | null {
  const [, hours, minutes = '00'] = TIME.exec(typed.trim()) ?? [];
  return hours && Number(hours) < 24 ? `${hours.padStart(2, '0')}:${minutes}` : null;
}
